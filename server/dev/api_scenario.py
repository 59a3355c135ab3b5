"""One valid request to every route, for the authorization test and the latency benchmark."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from uuid import uuid4

from requests import Request, Response

from qandil.ramadan import get_local_date

PRAYER_SETTINGS = {
    "latitude": 11.05,
    "longitude": 76.07,
    "method": "Karachi",
    "asrRule": "standard",
    "adjustments": {"fajr": 0, "dhuhr": 0, "asr": 0, "maghrib": 2, "isha": 0},
}


@dataclass
class ApiScenario:
    """Runs during Ramadan, in an institution with more than `student_index` students.

    `transport` receives the operation, such as "GET /students/{studentId}", and its request.
    """

    base_url: str
    admin_token: str
    transport: Callable[[str, Request], Response]
    student_index: int = 0
    path_parameters: dict[str, str] = field(default_factory=dict)
    unique_name: str = field(default_factory=lambda: f"Example {uuid4().hex[:12]}")

    def send_request(
        self,
        operation: str,
        body: object = None,
        *,
        token: str | None = None,
        file_text: str | None = None,
        **query: str,
    ) -> Response:
        method, path = operation.split()
        request = Request(
            method,
            self.base_url + path.format_map(self.path_parameters),
            headers={"Authorization": f"Bearer {token or self.admin_token}"},
            params=query,
            json=body,
        )
        if file_text:
            request.data, request.files = body, {"file": ("roster.csv", file_text)}
        response = self.transport(operation, request)
        assert response.ok, f"{operation}: {response.status_code} {response.text}"
        return response

    def call_season_routes(self) -> None:
        """Call every route except the one of `start_next_season`."""
        student = self.send_request("GET /students").json()["items"][self.student_index]
        self.path_parameters["studentId"] = student["id"]
        today = self.call_settings_routes()
        self.call_student_routes(self.call_sign_in_routes(student["email"]), today)
        self.call_assessment_routes(today)
        self.call_progress_routes()
        self.call_enrolment_routes(student["schoolId"])

    def call_settings_routes(self) -> str:
        """Return the institution's current date."""
        institution = self.send_request("GET /institution").json()
        self.path_parameters["seasonId"] = institution["season"]["id"]
        self.send_request("GET /time-zones")
        self.send_request("PUT /institution/time-zone", institution)
        self.send_request("PUT /institution/season-dates", institution["season"])
        activity_type = self.send_request(
            "POST /activity-types", {"label": self.unique_name, "coins": 5}
        )
        self.path_parameters["typeCode"] = activity_type.json()["code"]
        self.send_request("PATCH /activity-types/{typeCode}", {"coins": 6})
        self.send_request("GET /activity-types")
        return get_local_date(institution["timeZone"], datetime.now(UTC)).isoformat()

    def call_sign_in_routes(self, email: str) -> str:
        """Return the student's token."""
        password = self.send_request("POST /students/{studentId}/password").json()["password"]
        self.send_request("POST /auth/code", {"email": email})
        credentials = {"email": email, "password": password}
        token = self.send_request("POST /auth/verify", credentials).json()["token"]
        return str(self.send_request("PUT /me/password", credentials, token=token).json()["token"])

    def call_student_routes(self, token: str, today: str) -> None:
        log_id = self.path_parameters["logId"] = str(uuid4())
        client_time = datetime.now(UTC).isoformat()
        log = {"id": log_id, "typeCode": "fast", "activityDate": today, "clientTime": client_time}
        self.send_request("POST /sync/logs", {"logs": [log]}, token=token)
        quote = self.send_request("POST /exchange/quote", {"clubCoinsIn": 10}, token=token)
        self.send_request("POST /exchange", quote.json(), token=token)
        self.send_request("GET /leaderboard", token=token, segment="students", scope="school")
        for path in ("health", "me", "me/dashboard", "sync/state", "market/rates", "exchanges"):
            self.send_request(f"GET /{path}", token=token)

    def call_assessment_routes(self, today: str) -> None:
        assessment = {"title": self.unique_name, "date": today, "maxScore": 20}
        assessment_id = self.send_request("POST /assessments", assessment).json()["id"]
        self.path_parameters["assessmentId"] = assessment_id
        self.send_request("PUT /assessments/{assessmentId}", assessment)
        self.send_request("PUT /scores/{assessmentId}/{studentId}", {"score": "17"})
        self.send_request("GET /assessments")
        self.send_request("GET /scores", assessmentId=assessment_id)
        self.send_request("GET /scores/summaries")
        self.send_request("DELETE /scores/{assessmentId}/{studentId}")
        self.send_request("DELETE /assessments/{assessmentId}")

    def call_progress_routes(self) -> None:
        self.send_request("GET /progress")
        self.send_request("GET /progress/inactive", days="3")
        self.send_request("GET /students/{studentId}/dashboard")
        self.send_request("GET /students/{studentId}/logs")
        self.send_request("POST /students/{studentId}/logs/{logId}/void", {"reason": "Duplicate"})
        self.send_request("GET /seasons")
        self.send_request("GET /seasons/{seasonId}/results")

    def call_enrolment_routes(self, existing_school_id: str) -> None:
        school_id = self.send_request("POST /schools", {"name": self.unique_name}).json()["id"]
        self.path_parameters["schoolId"] = school_id
        self.send_request("PATCH /schools/{schoolId}", {"name": self.unique_name.upper()})
        self.send_request("PUT /schools/{schoolId}/prayer-settings", PRAYER_SETTINGS)
        self.send_request("GET /schools/{schoolId}/prayer-settings")
        self.send_request("DELETE /schools/{schoolId}/prayer-settings")
        self.send_request("GET /schools")
        self.send_request("GET /classes")

        email = f"{uuid4().hex}@example.org"
        student = {
            "displayName": self.unique_name,
            "email": email,
            "schoolId": school_id,
            "clubId": 1,
        }
        self.path_parameters["studentId"] = self.send_request("POST /students", student).json()[
            "id"
        ]
        self.send_request("GET /students/{studentId}")
        self.send_request("GET /students/{studentId}/club-change")
        self.send_request("PATCH /students/{studentId}", {"clubId": 2})
        self.send_request("DELETE /students/{studentId}")
        self.send_request("DELETE /schools/{schoolId}")

        roster = f"name,email\n{self.unique_name},{email}\n"
        options = {"schoolId": existing_school_id, "clubId": 1, "dryRun": "false"}
        self.send_request("GET /students/import/template")
        self.send_request("POST /students/import/columns", file_text=roster)
        self.send_request("POST /students/import", options, file_text=roster)

    def start_next_season(self, start_date: date) -> None:
        """Requires that the current season's results are final."""
        self.send_request("POST /seasons", {"startDate": start_date.isoformat()})
