from django.db import migrations

# Roles belong to the cluster, so another database may have created this one, even concurrently.
CREATE_APPLICATION_ROLE = """
DO $$
DECLARE
    -- Since PostgreSQL 16, the creator of a role is its member without the right to SET ROLE.
    privilege text := CASE
        WHEN current_setting('server_version_num')::integer >= 160000 THEN 'SET' ELSE 'MEMBER'
    END;
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'codetrail_app') THEN
        CREATE ROLE codetrail_app NOLOGIN;
        GRANT codetrail_app TO CURRENT_USER;
    ELSIF NOT pg_has_role('codetrail_app', privilege) THEN
        GRANT codetrail_app TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END
$$
"""

CREATE_CONTEXT_FUNCTIONS = """
CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('codetrail.user_id', true), '')::uuid;

CREATE FUNCTION get_current_academy_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('codetrail.academy_id', true), '')::uuid;

CREATE FUNCTION get_current_user_role() RETURNS text LANGUAGE sql STABLE
RETURN nullif(current_setting('codetrail.role', true), '');
"""

DROP_CONTEXT_FUNCTIONS = (
    "DROP FUNCTION get_current_user_id, get_current_academy_id, get_current_user_role"
)


class Migration(migrations.Migration):
    operations = [
        migrations.RunSQL(CREATE_APPLICATION_ROLE, migrations.RunSQL.noop),
        migrations.RunSQL(CREATE_CONTEXT_FUNCTIONS, DROP_CONTEXT_FUNCTIONS),
    ]
