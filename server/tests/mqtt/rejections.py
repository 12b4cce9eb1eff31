async def fetch_rejections(admin, gateway):
    detail = await admin.get_json(f"/gateways/{gateway.gateway_id}")
    return [(item["reason"], item["readingCount"]) for item in detail["rejections"]]
