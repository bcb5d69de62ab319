"""Base models and field types shared by the request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, ClassVar, Literal, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from sqlalchemy import Row

SUPPORTED_YEARS = range(2000, 2100)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_row(cls, row: Row[*tuple[Any, ...]]) -> Self:
        """Faster than model_validate(row), in which each alias lookup raises AttributeError."""
        return cls.model_validate(row._asdict())


class PatchModel(ApiModel):
    """A partial update. An omitted field is unchanged; only nullable_fields accept null."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    @field_validator("*")
    @classmethod
    def reject_null(cls, value: Any, info: ValidationInfo) -> Any:
        if value is None and info.field_name not in cls.nullable_fields:
            raise PydanticCustomError("required", "Value must not be null")
        return value

    def get_provided_values(self) -> dict[str, Any]:
        return {name: value for name, value in self if name in self.model_fields_set}


def reject_null_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("PostgreSQL text cannot contain U+0000")
    return text


def check_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise PydanticCustomError("out_of_range", "Year must be between 2000 and 2099")
    return value


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


def constrain_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


StorableText = AfterValidator(reject_null_character)
BlankAsNone = BeforeValidator(convert_blank_to_none)

Language = Literal["en", "es"]
Name = Annotated[str, constrain_text(120), StorableText]
Note = Annotated[str, constrain_text(500), StorableText]
OptionalNote = Annotated[Note | None, BlankAsNone]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=10, max_length=128)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, AfterValidator(check_year)]


class ReasonRequest(ApiModel):
    reason: Note
