"""Activity logs: upload, undo and void."""
