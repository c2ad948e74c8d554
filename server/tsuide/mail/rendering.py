"""Renders mail from templates/.

`<locale>/<name>.jinja` sets the wording as variables; the two layouts arrange it as text and HTML.
"""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from tsuide.mail.mailer import Mail

environment = Environment(
    loader=PackageLoader("tsuide.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
)


def render_mail(template_name: str, locale: str, recipient: str, **values: object) -> Mail:
    wording = vars(environment.get_template(f"{locale}/{template_name}.jinja").make_module(values))
    context = {**values, **wording, "locale": locale}
    return Mail(
        recipient=recipient,
        subject=wording["subject"],
        text_body=environment.get_template("layout.txt").render(context),
        html_body=environment.get_template("layout.html").render(context),
    )
