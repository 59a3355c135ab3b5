"""Import of students from CSV and XLSX files."""
