//! The connection pool and migrations.

mod error;

use std::time::Duration;

use apalis_postgres::PostgresStorage;
use sqlx::{
    AssertSqlSafe, ConnectOptions, Connection, Executor, PgConnection, PgPool,
    migrate::Migrator,
    postgres::{PgConnectOptions, PgPoolOptions},
};

pub use self::error::{DatabaseError, describe_error, is_unavailable};
use self::error::{INVALID_CATALOG_NAME, get_sqlstate};
use crate::config::DatabaseConfig;

pub static MIGRATOR: Migrator = sqlx::migrate!();

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// Shorter than the request timeout, so that an outage is reported as one.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// Serializes the migrations of processes that start together.
const MIGRATION_LOCK_KEY: i64 = 0x796f_6e64_6572;

/// Creates the database if it is missing, applies pending migrations, and opens a pool.
pub async fn open_pool(config: &DatabaseConfig) -> Result<PgPool, DatabaseError> {
    let options = &config.connect_options;
    let mut connection = connect_or_create(options).await?;
    apply_migrations(&mut connection)
        .await
        .map_err(|error| DatabaseError::from_migration(error, options))?;
    connection
        .close()
        .await
        .map_err(|error| DatabaseError::from_connection(error, options))?;
    Ok(PgPoolOptions::new()
        .max_connections(config.pool_size.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // PostGIS declares high costs, so PostgreSQL would compile queries that take milliseconds.
        .after_connect(|connection, _| {
            Box::pin(async { connection.execute("SET jit = off").await.map(drop) })
        })
        .connect_lazy_with(options.clone()))
}

async fn apply_migrations(
    connection: &mut PgConnection,
) -> Result<(), sqlx::migrate::MigrateError> {
    // Closing the connection releases the lock.
    sqlx::query("SELECT pg_advisory_lock($1)")
        .bind(MIGRATION_LOCK_KEY)
        .execute(&mut *connection)
        .await?;
    MIGRATOR.run(&mut *connection).await?;
    PostgresStorage::migrations().run(connection).await
}

async fn connect_or_create(options: &PgConnectOptions) -> Result<PgConnection, DatabaseError> {
    match connect_with_timeout(options).await {
        Err(error) if get_sqlstate(&error).as_deref() == Some(INVALID_CATALOG_NAME) => {
            let creation = create_database(options).await;
            // Another process may have created it meanwhile, so only a failed retry is an error.
            connect_with_timeout(options).await.map_err(|error| {
                DatabaseError::from_connection(creation.err().unwrap_or(error), options)
            })
        }
        result => result.map_err(|error| DatabaseError::from_connection(error, options)),
    }
}

async fn create_database(options: &PgConnectOptions) -> Result<(), sqlx::Error> {
    let name = get_database_name(options);
    let mut connection = connect_with_timeout(&options.clone().database("postgres")).await?;
    let statement = format!("CREATE DATABASE \"{}\"", name.replace('"', "\"\""));
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await?;
    tracing::info!("created database {name}");
    connection.close().await
}

async fn connect_with_timeout(options: &PgConnectOptions) -> Result<PgConnection, sqlx::Error> {
    tokio::time::timeout(CONNECT_TIMEOUT, options.connect())
        .await
        .map_err(|elapsed| sqlx::Error::Io(elapsed.into()))?
}

/// PostgreSQL defaults the database name to the role name.
fn get_database_name(options: &PgConnectOptions) -> &str {
    options.get_database().unwrap_or(options.get_username())
}
