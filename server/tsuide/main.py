"""The production entry: `uvicorn --factory tsuide.main:create_production_app`."""

from fastapi import FastAPI

from tsuide.application import create_app
from tsuide.clock import SystemClock
from tsuide.database import create_database_engine
from tsuide.logs import configure_application_logs, configure_library_logs
from tsuide.mail.smtp import SmtpMailer
from tsuide.payouts.stripe import StripePayoutProvider
from tsuide.resources import Resources
from tsuide.settings import ProductionSettings, load_settings
from tsuide.uploads.s3 import S3ObjectStorage


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_application_logs()
    configure_library_logs()
    return create_app(
        Resources(
            settings=settings,
            engine=create_database_engine(settings),
            clock=SystemClock(),
            storage=S3ObjectStorage(settings),
            payout_provider=StripePayoutProvider(settings),
            mailer=SmtpMailer(settings),
        )
    )
