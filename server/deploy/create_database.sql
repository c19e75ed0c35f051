-- Run once per cluster, before the first migration or a restore, as a superuser or as a role with
-- CREATEROLE and CREATEDB.

CREATE ROLE codetrail LOGIN;
-- Only a superuser or a member of a role can make it the owner of a database.
GRANT codetrail TO CURRENT_USER;

-- Row security applies to this role. Roles belong to the cluster, so a dump does not contain it.
CREATE ROLE codetrail_app NOLOGIN;
GRANT codetrail_app TO codetrail;

CREATE DATABASE codetrail OWNER codetrail ENCODING 'UTF8' TEMPLATE template0;
REVOKE ALL ON DATABASE codetrail FROM PUBLIC;

-- By default, PostgreSQL's log quotes failed statements and the values of their rows.
SELECT has_parameter_privilege('log_min_error_statement', 'SET')
   AND has_parameter_privilege('log_error_verbosity', 'SET') AS can_configure_log \gset
\if :can_configure_log
    ALTER DATABASE codetrail SET log_min_error_statement = panic;
    ALTER DATABASE codetrail SET log_error_verbosity = terse;
\else
    \warn 'Set log_min_error_statement = panic and log_error_verbosity = terse at your provider.'
\endif
