from enum import StrEnum, auto
from typing import NamedTuple

from sqlalchemy import Identity, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from tsuide.database import Base, build_enum_constraint


class PlaceKind(StrEnum):
    PREFECTURE = auto()
    MUNICIPALITY = auto()
    WARD = auto()
    STATION = auto()
    TOWN = auto()
    CHOME = auto()


# Literal SQL, because PostgreSQL does not match a partial index to a bound parameter.
IS_BUNDLED = text("kind IN ('prefecture', 'municipality', 'ward', 'station')")
IS_TOWN = text("kind = 'town'")


class Place(Base):
    """One spelling of a place: a place has a row for each of its search keys."""

    __tablename__ = "places"
    __table_args__ = (
        build_enum_constraint("kind", PlaceKind),
        Index("ix_places_search_key", "search_key", "prefecture_code"),
        Index("ix_places_bundled_search_key", "search_key", postgresql_where=IS_BUNDLED),
        Index("ix_places_prefecture_search_key", "prefecture_code", "search_key"),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # With the C collation, the keys that share a prefix are one range of the index.
    search_key: Mapped[str] = mapped_column(Text(collation="C"))
    kind: Mapped[PlaceKind]
    name: Mapped[str]
    context: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    prefecture_code: Mapped[str]
    # The codes of the enclosing areas, largest first: "14/14100/14103/".
    area_path: Mapped[str]
    weight: Mapped[int]


class PlaceRow(NamedTuple):
    """The columns of Place without its id, for bulk writes and ranking."""

    search_key: str
    kind: str
    name: str
    context: str
    lat: float
    lng: float
    prefecture_code: str
    area_path: str
    weight: int


class PostalCode(Base):
    __tablename__ = "postal_codes"

    code: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    area_code: Mapped[str]
    town: Mapped[str]
