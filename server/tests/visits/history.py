from aislemark.visits.models import VisitEvent


async def fetch_events(tenant):
    return sorted(await tenant.fetch_rows(VisitEvent), key=lambda event: event.created_at)


async def fetch_statuses(tenant):
    return [event.status for event in await fetch_events(tenant)]
