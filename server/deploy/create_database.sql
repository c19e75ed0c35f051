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
