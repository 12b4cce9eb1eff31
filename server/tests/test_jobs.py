from plantroom.jobs.runner import Job, run_job, schedule_jobs


async def test_job_is_skipped_while_another_connection_runs_it(app):
    run_times = []

    async def run_batch(_session, now):
        run_times.append(now)
        await run_job(job, app.state.session_factory)

    job = Job("example", 1, run_batch)
    await run_job(job, app.state.session_factory)
    assert len(run_times) == 1


async def test_shutdown_just_after_a_job_is_due_logs_no_error(app, clock, caplog):
    async def run_batch(_session, _now):
        return False

    async with schedule_jobs([Job("example", 1, run_batch)], app.state.session_factory):
        clock.shift(1)
    # The scheduler stops in later iterations of the event loop, for which this run waits.
    await run_job(Job("other", 1, run_batch), app.state.session_factory)
    assert [record.message for record in caplog.records if record.levelname == "ERROR"] == []
