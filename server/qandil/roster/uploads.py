"""Temporary storage of an uploaded roster."""

from pathlib import Path
from tempfile import TemporaryDirectory

from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from qandil.roster.sheets import Spreadsheet, read_spreadsheet
from qandil.threads import run_in_thread

MAX_FILE_NAME_LENGTH = 100


def read_upload(upload: FileStorage) -> Spreadsheet:
    """Store `upload` in a private directory, read it, and delete it even if reading fails."""
    # secure_filename returns an empty string for a name without ASCII letters or digits.
    file_name = secure_filename(upload.filename or "")[:MAX_FILE_NAME_LENGTH] or "roster"
    with TemporaryDirectory(prefix="qandil-roster-") as directory:
        path = Path(directory, file_name)
        upload.save(path)
        with path.open("rb") as file:
            return run_in_thread(read_spreadsheet, file)
