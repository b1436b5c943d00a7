import pytest
from sqlalchemy.exc import IntegrityError

from doorpath.auth.models import SignInCode
from doorpath.buildings import schemas
from doorpath.database import db, get_current_time
from doorpath.logs import format_exception
from tests.factories import create_available_building


def format_raised(raised):
    return format_exception((raised.type, raised.value, raised.tb))


def test_database_error_is_logged_without_the_failing_row(organization):
    [door] = create_available_building(organization).markers
    door.lat = 91

    with pytest.raises(IntegrityError, match="K4711") as raised:
        db.session.commit()

    assert "ck_markers_coordinates" in format_raised(raised)
    assert "K4711" not in format_raised(raised)


def test_validation_error_is_logged_without_its_input():
    fields = {"access_code": "K4711#"}

    with pytest.raises(ValueError, match="required") as raised:
        schemas.Marker.model_validate(fields)

    assert "K4711" not in format_raised(raised)


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-1", True), ('a", "b', False)])
def test_only_a_plain_request_id_is_kept(anonymous_client, request_id, is_kept):
    response = anonymous_client.get("/health", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_kept


def test_task_hides_row_values_from_celery(app):
    @app.extensions["celery"].task(shared=False)
    def insert_invalid_row():
        db.session.add(SignInCode(email="K4711", attempt_count=-1, expires_at=get_current_time()))
        db.session.commit()

    with pytest.raises(RuntimeError, match="IntegrityError") as raised:
        insert_invalid_row()

    assert "K4711" not in repr(raised.value) + format_raised(raised)
