"""Words that occur in meal descriptions without naming a food."""

from pathlib import Path

ORDINARY_WORDS = frozenset(
    word
    for line in Path(__file__).with_suffix(".txt").read_text(encoding="utf-8").splitlines()
    if not line.startswith("#")
    for word in line.split()
)
"""Compared without stemming, because "crisp" is ordinary and "crisps" is a food."""

NON_FOOD_SUFFIXES = (
    "ly", "ed", "ing", "ful", "ous", "ive", "ness", "less", "tion", "able", "ible", "ment", "ity",
)  # fmt: skip
