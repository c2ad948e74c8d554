"""The requests that the fake provider accepts. An unknown field is an error."""

from typing import Annotated, Literal

from pydantic import Field, PositiveInt

from tsuide.schemas import RequestModel


class AccountRequest(RequestModel):
    contact_email: str
    dashboard: Literal["express"]
    identity: dict[Literal["country", "entity_type"], Literal["jp", "individual"]]
    defaults: dict[
        Literal["responsibilities"],
        dict[Literal["fees_collector", "losses_collector"], Literal["application"]],
    ]
    configuration: dict[Literal["recipient"], "RecipientConfiguration"]


class RecipientConfiguration(RequestModel):
    capabilities: dict[
        Literal["stripe_balance"],
        dict[Literal["stripe_transfers"], dict[Literal["requested"], Literal[True]]],
    ]


class OnboardingUrls(RequestModel):
    refresh_url: str
    return_url: str


class OnboardingUseCase(RequestModel):
    type: Literal["account_onboarding"]
    account_onboarding: OnboardingUrls


class AccountLinkRequest(RequestModel):
    account: str
    use_case: OnboardingUseCase


class TransferQuery(RequestModel):
    destination: str | None = None
    transfer_group: str | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 10


class TransferRequest(RequestModel):
    destination: str
    transfer_group: str
    amount: PositiveInt
    currency: Literal["jpy"]
