from codetrail.operations.encrypted_rows import list_encrypted_fields
from tests.database import execute_sql


def corrupt_row(row, *field_names):
    """Append a byte to the ciphertexts of `field_names`, or of every encrypted field of `row`."""
    names = field_names or list_encrypted_fields(type(row))
    assignments = ", ".join(f"{name} = {name} || '0'::bytea" for name in names)
    execute_sql(
        f"UPDATE {row._meta.db_table} SET {assignments} WHERE {row._meta.pk.column} = %s", [row.pk]
    )
