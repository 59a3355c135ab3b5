from qandil.jobs import Job
from qandil.results.archive import archive_final_seasons

# Hourly, because results become final at midnight in each institution's time zone.
JOBS = [Job(archive_final_seasons, "5 * * * *")]
