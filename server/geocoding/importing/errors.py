class ExtractImportError(Exception):
    """An extract cannot be imported. The message is the reason, on one line."""
