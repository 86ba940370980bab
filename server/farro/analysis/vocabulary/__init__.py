"""Word lists and tables that the analysis logic reads."""
