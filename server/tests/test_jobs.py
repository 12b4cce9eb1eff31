from plantroom.jobs.runner import Job, run_job


async def test_job_is_skipped_while_another_connection_runs_it(app):
    run_times = []

    async def run_batch(_session, now):
        run_times.append(now)
        await run_job(job, app.state.session_factory)

    job = Job("example", 1, run_batch)
    await run_job(job, app.state.session_factory)
    assert len(run_times) == 1
