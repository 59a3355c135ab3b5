from qandil.exchange.service import delete_expired_quotes
from qandil.jobs import Job
from qandil.market.service import record_due_ticks

JOBS = [Job(record_due_ticks, "*/15 * * * *"), Job(delete_expired_quotes, "7 * * * *")]
