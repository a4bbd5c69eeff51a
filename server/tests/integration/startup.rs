//! What an operator sees when the settings or the database are not ready.

use sqlx::{Connection, PgConnection, migrate::MigrateError};
use tempfile::TempDir;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpListener,
};
use url::Url;
use yonder_server::{config::Config, database::DatabaseError};

use crate::support::{
    DatabaseProxy, TestDatabase, build_command, execute_as_admin, execute_as_admin_blocking,
};

/// Runs `yonder-server migrate`, and returns its error message if it fails.
async fn run_migrate(directory: &TempDir, variables: &[(&str, &str)]) -> Result<(), String> {
    let variables = variables
        .iter()
        .map(|&(name, value)| (name.to_owned(), value.to_owned()))
        .collect();
    let output = build_command(directory, variables)
        .arg("migrate")
        .output()
        .await
        .unwrap();
    output
        .status
        .success()
        .then_some(())
        .ok_or_else(|| String::from_utf8(output.stderr).unwrap())
}

async fn migrate_database(url: &str) -> Result<(), String> {
    run_migrate(&TempDir::new().unwrap(), &[("DATABASE_URL", url)]).await
}

fn replace_role(database_url: &str, role: &str) -> String {
    let mut url = Url::parse(database_url).unwrap();
    url.set_username(role).unwrap();
    url.set_password(Some("test-password")).unwrap();
    url.into()
}

/// A role without privileges, and the name of a database for it.
struct PlainRole {
    database: TestDatabase,
    url: String,
}

impl PlainRole {
    async fn create() -> Self {
        let database = TestDatabase::reserve_name();
        execute_as_admin(format!(
            "CREATE ROLE {} LOGIN PASSWORD 'test-password'",
            database.name
        ))
        .await;
        Self {
            url: replace_role(&database.url, &database.name),
            database,
        }
    }

    async fn create_database(&self) {
        execute_as_admin(format!(
            "CREATE DATABASE {0} OWNER {0} TEMPLATE template0",
            self.database.name
        ))
        .await;
    }
}

impl Drop for PlainRole {
    fn drop(&mut self) {
        execute_as_admin_blocking(format!(
            "DROP DATABASE IF EXISTS {} WITH (FORCE)",
            self.database.name
        ));
        execute_as_admin_blocking(format!("DROP ROLE {}", self.database.name));
    }
}

#[tokio::test]
async fn concurrent_migrations_create_a_missing_database() {
    let database = TestDatabase::reserve_name();

    let outcomes = tokio::join!(
        migrate_database(&database.url),
        migrate_database(&database.url)
    );

    assert_eq!(outcomes, (Ok(()), Ok(())));
}

#[tokio::test]
async fn unreachable_database_names_the_fix() {
    let database = TestDatabase::reserve_name();
    let proxy = DatabaseProxy::start(&database).await;
    proxy.set_online(false);

    let message = migrate_database(&proxy.url).await.unwrap_err();

    assert!(
        message.contains("Start it, or set DATABASE_URL"),
        "{message}"
    );
}

#[tokio::test]
async fn wrong_password_names_the_fix_without_the_password() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!(
        "postgres://ann:hunter2@{}/yonder?sslmode=disable",
        listener.local_addr().unwrap()
    );
    tokio::spawn(async move {
        let (mut stream, _) = listener.accept().await.unwrap();
        let startup_length = stream.read_u32().await.unwrap() as usize;
        stream
            .read_exact(&mut vec![0; startup_length - 4])
            .await
            .unwrap();
        // An ErrorResponse of PostgreSQL's protocol, with SQLSTATE invalid_password.
        stream
            .write_all(b"E\0\0\0\x1bSFATAL\0C28P01\0Mfailed\0\0")
            .await
            .unwrap();
    });

    let message = migrate_database(&url).await.unwrap_err();

    assert!(
        message.contains("authentication failed for role \"ann\"") && !message.contains("hunter2"),
        "{message}"
    );
}

#[tokio::test]
async fn missing_role_names_the_fix() {
    let url = replace_role(&TestDatabase::reserve_name().url, "yonder_absent");

    let message = migrate_database(&url).await.unwrap_err();

    // A server that asks for passwords does not reveal which roles exist.
    let fixes = [
        "createuser --superuser yonder_absent",
        "Check that the role exists",
    ];
    assert!(fixes.iter().any(|fix| message.contains(fix)), "{message}");
}

#[tokio::test]
async fn role_that_may_not_create_the_database_names_the_fix() {
    let role = PlainRole::create().await;

    let message = migrate_database(&role.url).await.unwrap_err();

    assert!(message.contains("createdb --owner"), "{message}");
}

#[tokio::test]
async fn forbidden_postgis_names_the_fix() {
    let role = PlainRole::create().await;
    role.create_database().await;

    let message = migrate_database(&role.url).await.unwrap_err();

    assert!(
        message.contains("-c 'CREATE EXTENSION postgis'"),
        "{message}"
    );
}

#[tokio::test]
async fn plain_role_migrates_a_database_that_has_postgis() {
    let role = PlainRole::create().await;
    role.create_database().await;
    let mut admin = PgConnection::connect(&role.database.url).await.unwrap();
    sqlx::query("CREATE EXTENSION postgis")
        .execute(&mut admin)
        .await
        .unwrap();

    assert_eq!(migrate_database(&role.url).await, Ok(()));
}

#[tokio::test]
async fn missing_extension_in_the_first_migration_is_reported_as_missing_postgis() {
    let database = TestDatabase::create().await;
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    let cause = sqlx::query("CREATE EXTENSION absent")
        .execute(&mut connection)
        .await
        .unwrap_err();

    let error = DatabaseError::from_migration(
        MigrateError::ExecuteMigration(cause, 1),
        &database.url.parse().unwrap(),
    );

    assert!(
        error.to_string().contains("PostGIS is not installed"),
        "{error}"
    );
}

#[tokio::test]
async fn env_file_saved_on_windows_is_read_from_the_server_directory() {
    let (directory, database) = (TempDir::new().unwrap(), TestDatabase::create().await);
    std::fs::create_dir(directory.path().join("server")).unwrap();
    std::fs::write(
        directory.path().join("server/.env"),
        "\u{feff}# Mine\r\nRATE_LIMIT_PER_MINUTE=many\r\n",
    )
    .unwrap();

    let message = run_migrate(&directory, &[("DATABASE_URL", &database.url)])
        .await
        .unwrap_err();

    assert!(
        message.contains("RATE_LIMIT_PER_MINUTE is invalid"),
        "{message}"
    );
}

#[test]
fn upstreams_are_off_by_default() {
    let config = Config::from_variables([]).unwrap();

    assert!(config.wikipedia.is_none() && config.nps.is_none() && config.overpass_url.is_none());
}

#[test]
fn example_file_with_a_contact_turns_on_worldwide_places_and_wikipedia() {
    let example = include_str!("../../.env.example")
        .replace("WIKIMEDIA_CONTACT=", "WIKIMEDIA_CONTACT=me@example.org");

    let config =
        Config::from_variables(dotenvy::from_read_iter(example.as_bytes()).map(Result::unwrap))
            .unwrap();

    assert!(config.wikipedia.is_some() && config.overpass_url.is_some() && config.nps.is_none());
}
