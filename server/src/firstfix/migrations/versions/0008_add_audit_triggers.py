"""Add audit triggers"""

from alembic import op

revision = "0008"
down_revision = "0007"

# The columns whose values no event holds: secrets, and content too large to repeat.
OMITTED_COLUMNS_BY_TABLE: dict[str, list[str]] = {
    "admin_users": ["password_hash"],
    "attachments": [],
    "companies": [],
    "config_commands": [],
    "device_links": [],
    "devices": [],
    "diagnostic_runs": ["status", "checks"],
    "guide_templates": ["steps"],
    "handovers": [],
    "installer_profile": ["logo_png"],
    "integration_keys": ["token_hash"],
    "library_documents": [],
    "order_notes": [],
    "review_flags": [],
    "sensor_calibrations": [],
    "step_results": [],
    "users": ["password_hash"],
    "vehicles": [],
    "work_orders": [],
}

RECORD_EVENTS = """
CREATE FUNCTION record_audit_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    actor jsonb := nullif(current_setting('firstfix.audit_actor', true), '');
    omitted_columns text[] := coalesce(TG_ARGV, '{}');
    old_row jsonb := to_jsonb(OLD) - 'updated_at';
    new_row jsonb := to_jsonb(NEW) - 'updated_at';
    changed_row jsonb := coalesce(new_row, old_row);
    old_values jsonb := coalesce(jsonb_strip_nulls(old_row - omitted_columns), '{}');
    new_values jsonb := coalesce(jsonb_strip_nulls(new_row - omitted_columns), '{}');
BEGIN
    IF old_row = new_row THEN
        RETURN NULL;
    END IF;
    IF TG_OP = 'UPDATE' THEN
        SELECT
            jsonb_object_agg(key, CASE WHEN is_omitted THEN '"omitted"' ELSE old_row -> key END),
            jsonb_object_agg(key, CASE WHEN is_omitted THEN '"omitted"' ELSE value END)
        INTO old_values, new_values
        FROM jsonb_each(new_row), LATERAL (SELECT key = ANY(omitted_columns)) AS _ (is_omitted)
        WHERE value <> old_row -> key;
    END IF;
    INSERT INTO audit_events (
        actor_type, actor_id, actor_name, action, table_name, record_id, work_order_id,
        old_values, new_values
    ) VALUES (
        coalesce(actor ->> 'type', 'server'), CAST(actor ->> 'id' AS uuid), actor ->> 'name',
        lower(TG_OP), TG_TABLE_NAME, changed_row ->> 'id',
        CAST(changed_row ->> CASE TG_TABLE_NAME WHEN 'work_orders' THEN 'id'
            ELSE 'work_order_id' END AS uuid),
        old_values, new_values
    );
    RETURN NULL;
END $$;

-- Runs once for each statement, which halves the cost of auditing a bulk insert.
CREATE FUNCTION record_insert_events() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    actor jsonb := nullif(current_setting('firstfix.audit_actor', true), '');
    omitted_columns text[] := array_append(TG_ARGV, 'updated_at');
    order_column text := CASE TG_TABLE_NAME WHEN 'work_orders' THEN 'id' ELSE 'work_order_id' END;
BEGIN
    INSERT INTO audit_events (
        actor_type, actor_id, actor_name, action, table_name, record_id, work_order_id,
        old_values, new_values
    )
    SELECT
        coalesce(actor ->> 'type', 'server'), CAST(actor ->> 'id' AS uuid), actor ->> 'name',
        'insert', TG_TABLE_NAME, new_row ->> 'id', CAST(new_row ->> order_column AS uuid),
        '{}', jsonb_strip_nulls(new_row - omitted_columns)
    FROM inserted_rows, to_jsonb(inserted_rows) AS new_row;
    RETURN NULL;
END $$;

CREATE PROCEDURE enable_audit(table_name text, VARIADIC omitted_columns text[] DEFAULT '{}')
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'CREATE OR REPLACE TRIGGER record_audit_event AFTER UPDATE OR DELETE ON %1$I'
        ' FOR EACH ROW EXECUTE FUNCTION record_audit_event(%2$s);'
        'CREATE OR REPLACE TRIGGER record_insert_events AFTER INSERT ON %1$I'
        ' REFERENCING NEW TABLE AS inserted_rows EXECUTE FUNCTION record_insert_events(%2$s)',
        table_name,
        (SELECT string_agg(quote_literal(name), ', ') FROM unnest(omitted_columns) AS name)
    );
END $$;
"""

OMIT_CREDENTIALS = """
CREATE FUNCTION omit_credential_inputs() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    requirement_id text;
BEGIN
    FOR requirement_id IN
        -- An input that the order's guide lacks can be another guide's credential.
        SELECT jsonb_object_keys(NEW.old_values -> 'values')
        UNION SELECT jsonb_object_keys(NEW.new_values -> 'values')
        EXCEPT
        SELECT jsonb_path_query(steps, '$[*].requirements[*] ? (!(@.credential == true))') ->> 'id'
        FROM work_orders JOIN guide_templates
            ON guide_templates.id IN (template_id, pinned_template_id)
        WHERE work_orders.id = NEW.work_order_id
    LOOP
        CONTINUE WHEN NOT EXISTS (
            SELECT FROM guide_templates WHERE jsonb_path_exists(
                steps,
                '$[*].requirements[*] ? (@.credential == true && @.id == $id)',
                jsonb_build_object('id', requirement_id)
            )
        );
        NEW.old_values := jsonb_set(
            NEW.old_values, ARRAY['values', requirement_id], '"omitted"', false
        );
        NEW.new_values := jsonb_set(
            NEW.new_values, ARRAY['values', requirement_id], '"omitted"', false
        );
    END LOOP;
    RETURN NEW;
END $$;

CREATE TRIGGER omit_credential_inputs BEFORE INSERT ON audit_events FOR EACH ROW
WHEN (NEW.table_name = 'step_results') EXECUTE FUNCTION omit_credential_inputs();
"""

REFUSE_CHANGES = """
CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE insufficient_privilege USING MESSAGE = TG_OP || ' is refused on audit_events';
END $$;

CREATE TRIGGER refuse_audit_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
EXECUTE FUNCTION refuse_audit_change();
"""


def upgrade() -> None:
    op.execute(RECORD_EVENTS)
    op.execute(OMIT_CREDENTIALS)
    op.execute(REFUSE_CHANGES)
    for table_name, omitted_columns in OMITTED_COLUMNS_BY_TABLE.items():
        arguments = ", ".join(f"'{name}'" for name in (table_name, *omitted_columns))
        op.execute(f"CALL enable_audit({arguments})")
