import asyncio
import subprocess
import sys


async def run_command(*arguments, environment, stdin=""):
    return await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-m", "plantroom", *arguments],
        env=environment,
        input=stdin,
        capture_output=True,
        text=True,
    )


async def test_missing_setting_is_named_in_one_line():
    result = await run_command("migrate-database", environment={})
    assert (result.returncode, result.stderr) == (1, "error: DATABASE_URL is not set\n")


async def test_unreachable_database_is_reported_in_one_line(tmp_path):
    environment = {"DATABASE_URL": f"postgresql:///plantroom?host={tmp_path}"}
    result = await run_command("migrate-database", environment=environment)
    [line] = result.stderr.splitlines()
    assert line.startswith("error: cannot connect to DATABASE_URL")


async def test_created_admin_can_sign_in(settings, anonymous):
    await run_command(
        *("create-admin", "--email", "first@example.com", "--name", "Admin", "--password-stdin"),
        environment={"DATABASE_URL": settings.database_url},
        stdin="first password\n",
    )
    body = await anonymous.post_json(
        "/auth/login", email="first@example.com", password="first password"
    )
    assert body["accessToken"]
