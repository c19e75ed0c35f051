-- Run once per cluster as a superuser, before the first migration or a restore.

CREATE ROLE codetrail LOGIN;

-- Row security applies to this role. Roles belong to the cluster, so a dump does not contain it.
CREATE ROLE codetrail_app NOLOGIN;
GRANT codetrail_app TO codetrail;

CREATE DATABASE codetrail OWNER codetrail ENCODING 'UTF8' TEMPLATE template0;
REVOKE ALL ON DATABASE codetrail FROM PUBLIC;
