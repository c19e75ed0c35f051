from django.db import migrations

# SECURITY DEFINER: policies call this function, so its own queries must not be subject to them.
CREATE_FUNCTION = """
CREATE FUNCTION get_visible_student_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
    IF get_current_user_role() IN ('teacher', 'admin') THEN
        RETURN ARRAY(SELECT id FROM students_student WHERE academy_id = get_current_academy_id());
    END IF;
    RETURN ARRAY(
        SELECT student_id
        FROM students_guardianlink JOIN students_consent USING (student_id, parent_id)
        WHERE parent_id = get_current_user_id() AND withdrawn_at IS NULL
    );
END
$$;
REVOKE EXECUTE ON FUNCTION get_visible_student_ids FROM PUBLIC;
GRANT EXECUTE ON FUNCTION get_visible_student_ids TO codetrail_app;
"""


class Migration(migrations.Migration):
    dependencies = [("core", "0001_row_security")]

    operations = [migrations.RunSQL(CREATE_FUNCTION, "DROP FUNCTION get_visible_student_ids")]
