from qandil.jobs import Job

JOBS: list[Job] = []
