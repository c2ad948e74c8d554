import pytest

from tsuide.auth.models import CodePurpose
from tsuide.mail.rendering import render_mail
from tsuide.users.models import Locale


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("purpose", CodePurpose)
def test_text_and_html_hold_the_code(purpose, locale):
    mail = render_mail(purpose, locale, "a@example.com", code="012345", lifetime_minutes=15)

    assert "012345" in mail.text_body
    assert "012345" in mail.html_body


def test_values_are_escaped_in_html_only():
    mail = render_mail("password_reset", "en", "a@example.com", code="<b>", lifetime_minutes=15)

    assert "<b>" in mail.text_body
    assert "<b>" not in mail.html_body
