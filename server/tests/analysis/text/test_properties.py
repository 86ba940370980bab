from hypothesis import given, settings
from hypothesis import strategies as st

from farro.analysis.schemas import MAX_TEXT_LENGTH, AnalysisResponse

deterministic = settings(derandomize=True, database=None, deadline=None, max_examples=150)

FRAGMENTS = [
    *("rice", "burger", "bun", "coke", "chips", "baby food", "mac and cheese", "zorblax", "sugar"),
    *("0", "2", "1.5", "1,000", "1/0", "-3", "9999", "½", "50%", "half", "hundred", "a", "x"),
    *("g", "kg", "oz", "ml", "cup", "slice", "bar", "inch", "large", "whole", "carbs", "per"),
    *("and", "with", "no", "or", "of", "on", "from", "made with", "which is", "each", "total"),
    *(",", ".", "(", "dry", "diet", "flavored", "serving", "can", "shared", "smoothie", "1."),
]
meal_like_texts = st.lists(st.sampled_from(FRAGMENTS), max_size=14).map(" ".join)
food_names = st.sampled_from(["rice", "dry pasta", "banana", "coke", "chicken curry", "porridge"])


@deterministic
@given(text=st.text(max_size=MAX_TEXT_LENGTH) | meal_like_texts)
def test_any_text_gives_a_response_within_the_schema(analyze, text):
    response = analyze(text)

    assert AnalysisResponse.model_validate_json(response.model_dump_json()) == response


@deterministic
@given(text=meal_like_texts)
def test_unrecognized_phrases_quote_the_text(analyze, text):
    assert all(phrase and phrase in text for phrase in analyze(text).unrecognized_phrases)


@deterministic
@given(
    name=food_names,
    tenths=st.integers(1, 50_000),
    template=st.sampled_from(["{weight}g {name}", "{name} {weight} g", "{name} ({weight} grams)"]),
)
def test_stated_weight_is_unchanged(get_portions, name, tenths, template):
    weight_g = tenths / 10

    assert get_portions(template.format(weight=weight_g, name=name)) == [weight_g]


@deterministic
@given(name=food_names, tenths=st.integers(0, 5000))
def test_stated_carbs_are_unchanged(get_carbs, name, tenths):
    carbs_g = tenths / 10

    assert get_carbs(f"{name}, {carbs_g} g carbs") == [carbs_g]
