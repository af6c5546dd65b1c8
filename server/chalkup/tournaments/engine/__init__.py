"""Tournament rules as pure Python. An entrant is identified by its seed, counted from 1."""
