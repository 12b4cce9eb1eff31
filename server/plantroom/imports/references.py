"""Maps the names, codes and keys of a file to the ids of stored and new records."""

from collections import defaultdict
from uuid import UUID, uuid4

from plantroom.imports.parsing import ParsedFile
from plantroom.imports.snapshot import Snapshot
from plantroom.imports.text import normalize_building_name, normalize_text


class References:
    """A `resolve_*` method raises `ValueError` unless its text names exactly one record."""

    def __init__(self, file: ParsedFile, snapshot: Snapshot) -> None:
        # The text of a file is normalised, so stored text is indexed in the same form.
        self.building_ids: dict[str, UUID] = {
            normalize_text(row.name): row.id for row in snapshot.buildings.values()
        }
        self.building_ids_by_keyword = {
            normalize_building_name(name): building_id
            for name, building_id in self.building_ids.items()
        }
        codes = {row.id: normalize_text(row.code) for row in snapshot.equipment.values()}
        self.stored_equipment_ids: dict[str, UUID] = {
            code: equipment_id for equipment_id, code in codes.items()
        }
        self.stored_point_ids: dict[tuple[str, str], UUID] = {
            (codes[row.equipment_id], normalize_text(row.key)): row.id
            for row in snapshot.points.values()
        }
        self.equipment_ids = {code: uuid4() for code in file.equipment} | self.stored_equipment_ids
        self.point_ids = {key: uuid4() for key in file.points} | self.stored_point_ids
        # A code or a key may itself contain a slash, so a reference is matched whole.
        self.point_ids_by_reference: dict[str, list[UUID]] = defaultdict(list)
        for (code, key), point_id in self.point_ids.items():
            self.point_ids_by_reference[normalize_reference(f"{code}/{key}")].append(point_id)

    def get_building_id(self, name: str) -> UUID:
        """Return the id of the building `name`, which is a new id on first use of a new name."""
        return self.building_ids.get(name) or self.building_ids_by_keyword.setdefault(
            normalize_building_name(name), uuid4()
        )

    def resolve_equipment(self, code: str) -> UUID:
        if code not in self.equipment_ids:
            raise ValueError(f"equipment {code!r} is neither in the file nor in the project")
        return self.equipment_ids[code]

    def resolve_point(self, reference: str) -> UUID:
        point_ids = self.point_ids_by_reference[normalize_reference(reference)]
        if len(point_ids) != 1:
            raise ValueError(
                f"expected the equipment_code/point_key of one point; {reference!r} matches "
                f"{len(point_ids)} in the file and the project"
            )
        return point_ids[0]


def normalize_reference(reference: str) -> str:
    return "/".join(part.strip() for part in reference.split("/"))
