from qandil.auth.codes import delete_expired_codes
from qandil.auth.rate_limits import delete_expired_counters
from qandil.jobs import Job

JOBS = [Job(delete_expired_codes, "7 * * * *"), Job(delete_expired_counters, "7 * * * *")]
