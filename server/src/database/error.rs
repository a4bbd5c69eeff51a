use std::borrow::Cow;

use sqlx::{migrate::MigrateError, postgres::PgConnectOptions};

use super::get_database_name;

pub(super) const INVALID_CATALOG_NAME: &str = "3D000";
const INVALID_AUTHORIZATION: &str = "28000";
const INVALID_PASSWORD: &str = "28P01";
const INSUFFICIENT_PRIVILEGE: &str = "42501";
/// PostgreSQL 15 and later report a missing extension as the first, earlier versions as the second.
const FEATURE_NOT_SUPPORTED: &str = "0A000";
const UNDEFINED_FILE: &str = "58P01";
/// Connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CLASSES: [&str; 3] = ["08", "53", "57"];

/// The migration that enables PostGIS.
const POSTGIS_MIGRATION_VERSION: i64 = 1;

/// A failure at start-up. Each message names the fix.
#[derive(Debug, thiserror::Error)]
pub enum DatabaseError {
    #[error(
        "cannot reach PostgreSQL at {host}:{port} ({source}). Start it, or set DATABASE_URL to its address."
    )]
    Unreachable {
        host: String,
        port: u16,
        source: std::io::Error,
    },
    #[error(
        "PostgreSQL authentication failed for role \"{role}\". Check that the role exists, and set DATABASE_URL=postgres://ROLE:PASSWORD@HOST/DATABASE."
    )]
    Authentication { role: String },
    #[error(
        "PostgreSQL has no role \"{role}\". Create it as a superuser (createuser --superuser {role}), or name another role in DATABASE_URL."
    )]
    MissingRole { role: String },
    #[error(
        "role \"{role}\" may not create or connect to database \"{database}\". As a superuser, run: createdb --owner {role} {database}"
    )]
    DatabaseForbidden { role: String, database: String },
    #[error(
        "PostGIS is not installed on the PostgreSQL server. Install it (Debian and Ubuntu: apt install postgresql-postgis; macOS: brew install postgis)."
    )]
    PostgisMissing,
    #[error(
        "role \"{role}\" may not enable PostGIS. As a superuser, run: psql {database} -c 'CREATE EXTENSION postgis'"
    )]
    PostgisForbidden { role: String, database: String },
    #[error(
        "role \"{role}\" may not create tables in database \"{database}\". As a superuser, run: psql -c 'ALTER DATABASE \"{database}\" OWNER TO \"{role}\"'"
    )]
    SchemaForbidden { role: String, database: String },
    #[error("cannot connect to PostgreSQL: {0}. Check DATABASE_URL.")]
    Connection(sqlx::Error),
    #[error("cannot migrate database \"{database}\": {source}")]
    Migration {
        database: String,
        source: MigrateError,
    },
}

impl DatabaseError {
    pub(super) fn from_connection(error: sqlx::Error, options: &PgConnectOptions) -> Self {
        let role = options.get_username().to_owned();
        let database = get_database_name(options).to_owned();
        match get_sqlstate(&error).as_deref() {
            // This SQLSTATE also stands for a rejection by pg_hba.conf.
            Some(INVALID_AUTHORIZATION) if error.to_string().contains("does not exist") => {
                Self::MissingRole { role }
            }
            Some(INVALID_AUTHORIZATION | INVALID_PASSWORD) => Self::Authentication { role },
            Some(INSUFFICIENT_PRIVILEGE) => Self::DatabaseForbidden { role, database },
            _ => match error {
                sqlx::Error::Io(source) => Self::Unreachable {
                    host: options.get_host().to_owned(),
                    port: options.get_port(),
                    source,
                },
                error => Self::Connection(error),
            },
        }
    }

    pub fn from_migration(source: MigrateError, options: &PgConnectOptions) -> Self {
        let role = options.get_username().to_owned();
        let database = get_database_name(options).to_owned();
        let (sqlstate, is_postgis) = match &source {
            MigrateError::ExecuteMigration(error, version) => {
                (get_sqlstate(error), *version == POSTGIS_MIGRATION_VERSION)
            }
            MigrateError::Execute(error) => (get_sqlstate(error), false),
            _ => (None, false),
        };
        match sqlstate.as_deref() {
            Some(FEATURE_NOT_SUPPORTED | UNDEFINED_FILE) if is_postgis => Self::PostgisMissing,
            Some(INSUFFICIENT_PRIVILEGE) if is_postgis => Self::PostgisForbidden { role, database },
            Some(INSUFFICIENT_PRIVILEGE) => Self::SchemaForbidden { role, database },
            _ => Self::Migration { database, source },
        }
    }
}

pub(super) fn get_sqlstate(error: &sqlx::Error) -> Option<Cow<'_, str>> {
    error.as_database_error()?.code()
}

/// Whether the database is down or overloaded, so that the same query can succeed later.
pub fn is_unavailable(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        _ => get_sqlstate(error).is_some_and(|code| {
            UNAVAILABLE_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
    }
}

/// Describes `error` for a log. PostgreSQL's own message can quote a coordinate or a key.
pub fn describe_error(error: &sqlx::Error) -> String {
    match get_sqlstate(error) {
        Some(code) => format!("PostgreSQL returned SQLSTATE {code}"),
        None => error.to_string(),
    }
}
