"""Prints the app's copy of the catalog as a JSON array with one food on each line."""

from collections.abc import Iterable

from farro.catalog.loader import load_catalog
from farro.catalog.models import Food
from farro.schemas import ApiModel


class ExportedPortion(ApiModel):
    unit: str
    weight_g: float


class ExportedFood(ApiModel):
    id: str
    name: str
    aliases: tuple[str, ...]
    emoji: str
    carbs_per_100_g: float
    fiber_per_100_g: float
    typical_portion_g: float
    portions: list[ExportedPortion]
    alternative_ids: tuple[str, ...]
    popularity: int


def serialize_catalog(foods: Iterable[Food]) -> str:
    return "[\n" + ",\n".join(map(_serialize_food, foods)) + "\n]"


def _serialize_food(food: Food) -> str:
    exported = ExportedFood.model_validate(food, from_attributes=True)
    # Units of equal weight are synonyms ("large slice", "thick slice"). The app offers the first.
    portions_by_weight: dict[float, ExportedPortion] = {}
    for portion in exported.portions:
        portions_by_weight.setdefault(portion.weight_g, portion)
    # One fluid ounce is a unit for counting and not a serving, so it comes last.
    exported.portions = sorted(
        portions_by_weight.values(), key=lambda portion: portion.unit == "fl oz"
    )
    return exported.model_dump_json(by_alias=True)


if __name__ == "__main__":
    print(serialize_catalog(load_catalog()))
