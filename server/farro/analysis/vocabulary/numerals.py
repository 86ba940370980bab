"""Number words, and the words that tell what a number counts."""

ARTICLES = frozenset({"a", "an", "another"})

CARDINALS = {
    "single": 1,
    "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8,
    "nine": 9, "ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14,
    "fifteen": 15, "sixteen": 16, "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20,
    "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
}  # fmt: skip

SCALES = {"dozen": 12, "hundred": 100, "thousand": 1000}

FRACTIONS = {
    "half": 1 / 2, "third": 1 / 3, "quarter": 1 / 4, "fourth": 1 / 4, "fifth": 1 / 5,
    "sixth": 1 / 6, "eighth": 1 / 8,
}  # fmt: skip

APPROXIMATE_COUNTS = {"couple": 2, "pair": 2, "few": 3, "several": 4}

MULTIPLICATION_SIGN = "x"
CARBS_TERM = "carb"

NON_FOOD_UNITS = frozenset({
    "am", "pm", "oclock", "min", "minute", "hour", "hr", "h", "day", "week", "month", "year",
    "unit", "u", "iu", "mmol", "mg", "calory", "cal", "kcal", "kj", "degree", "mile", "km", "k",
    "step", "st", "nd", "rd", "th", "dollar", "people",
})  # fmt: skip
"""A number before one of these is not an amount of food."""

NON_FOOD_NUMBER_PREFIXES = frozenset(
    {"at", "between", "bloodsugar", "glucose", "stage", "type", "number"}
)
"""A number without a unit after one of these is not an amount of food."""

OTHER_NUTRIENTS = frozenset({"protein", "fat", "fiber"})
