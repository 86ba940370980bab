"""Finds the foods and amounts in a meal description."""
