from plantroom.routing import create_router

router = create_router("maintenance_plans")
