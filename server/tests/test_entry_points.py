import runpy
import secrets

import httpx
import pytest

from dev.configuration import create_dev_settings

ENTRY_POINTS = ["standpoint.main", "standpoint.worker_main"]


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, settings):
    for name in ["database_url", "media_store_url", "smtp_host", "mail_from"]:
        monkeypatch.setenv(name.upper(), getattr(settings, name))
    monkeypatch.setenv("JWT_SECRET", secrets.token_urlsafe(32))
    monkeypatch.delenv("REDIS_URL", raising=False)
    # The logging configuration is global, and would outlive the test.
    monkeypatch.setattr("standpoint.core.logging.configure_logging", lambda: None)


@pytest.mark.parametrize("module_name", ENTRY_POINTS)
@pytest.mark.parametrize("secret", ["", "secret", "changeme" * 8])
def test_weak_secret_stops_the_process(monkeypatch, module_name, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit, match="JWT_SECRET"):
        runpy.run_module(module_name)


def test_development_secret_stops_the_process(monkeypatch, tmp_path):
    monkeypatch.setattr("dev.configuration.DATA_DIRECTORY", tmp_path)
    monkeypatch.setenv("JWT_SECRET", create_dev_settings().jwt_secret.get_secret_value())

    with pytest.raises(SystemExit, match="JWT_SECRET"):
        runpy.run_module("standpoint.main")


async def test_production_api_has_no_mail_sink_route():
    transport = httpx.ASGITransport(runpy.run_module("standpoint.main")["app"])

    async with httpx.AsyncClient(transport=transport, base_url="http://api.test") as client:
        response = await client.get("/dev/mail", params={"to": "ana@example.com"})

    assert response.status_code == 404


def test_worker_schedules_the_expiry_task():
    worker = runpy.run_module("standpoint.worker_main")["worker"]

    task_names = [entry["task"] for entry in worker.conf.beat_schedule.values()]

    assert "delete_expired_auth_records" in task_names
