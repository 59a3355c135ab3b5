"""Administration of students."""
