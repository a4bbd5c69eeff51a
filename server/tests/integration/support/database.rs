use std::{
    hash::{DefaultHasher, Hash, Hasher},
    sync::atomic::{AtomicU32, Ordering},
};

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::OnceCell;
use url::Url;
use yonder_server::{
    config::{Config, DEFAULT_DATABASE_URL},
    database,
};

/// A database name continues with the hour of its creation, so that leftovers can be found.
const NAME_PREFIX: &str = "yonder_test_";
const TEMPLATE_LOCK_KEY: i64 = 0x7465_6d70_6c61;

/// A database of one test, dropped with this value.
pub struct TestDatabase {
    pub name: String,
    pub url: String,
}

impl TestDatabase {
    /// Creates a migrated, empty database.
    pub async fn create() -> Self {
        static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();
        let template_name = TEMPLATE_NAME.get_or_init(create_template).await;
        let database = Self::reserve_name();
        execute_as_admin(format!(
            "CREATE DATABASE {} TEMPLATE {template_name}",
            database.name
        ))
        .await;
        database
    }

    /// Names a database that does not exist yet.
    pub fn reserve_name() -> Self {
        static COUNT: AtomicU32 = AtomicU32::new(0);
        let index = COUNT.fetch_add(1, Ordering::Relaxed);
        let name = format!(
            "{NAME_PREFIX}{}_{}_{index}",
            get_current_hour(),
            std::process::id()
        );
        Self {
            url: build_database_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        execute_as_admin_blocking(format!(
            "DROP DATABASE IF EXISTS {} WITH (FORCE)",
            self.name
        ));
    }
}

pub async fn execute_as_admin(statement: String) {
    let mut connection = connect_as_admin().await;
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
}

/// For `Drop`, which cannot await on the test's runtime.
pub fn execute_as_admin_blocking(statement: String) {
    let thread = std::thread::spawn(|| {
        let runtime = tokio::runtime::Builder::new_current_thread()
            .enable_all()
            .build()
            .unwrap();
        runtime.block_on(execute_as_admin(statement));
    });
    assert!(
        thread.join().is_ok() || std::thread::panicking(),
        "clean-up failed"
    );
}

async fn connect_as_admin() -> PgConnection {
    PgConnection::connect(&build_database_url("postgres"))
        .await
        .expect("tests need PostgreSQL with PostGIS at DATABASE_URL")
}

fn build_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL")
        .ok()
        .filter(|value| !value.is_empty());
    let mut url = Url::parse(server_url.as_deref().unwrap_or(DEFAULT_DATABASE_URL)).unwrap();
    url.set_path(name);
    url.into()
}

fn get_current_hour() -> i64 {
    chrono::Utc::now().timestamp() / 3600
}

/// Cloning a template takes a fraction of the time that enabling PostGIS does. Test runs with
/// the same migrations share one.
async fn create_template() -> String {
    let mut hasher = DefaultHasher::new();
    for migration in database::MIGRATOR.iter() {
        migration.checksum.hash(&mut hasher);
    }
    let name = format!(
        "{NAME_PREFIX}{}_template_{:x}",
        get_current_hour(),
        hasher.finish()
    );

    let mut admin = connect_as_admin().await;
    sqlx::query("SELECT pg_advisory_lock($1)")
        .bind(TEMPLATE_LOCK_KEY)
        .execute(&mut admin)
        .await
        .unwrap();
    drop_leftover_databases(&mut admin).await;
    let config =
        Config::from_variables([("DATABASE_URL".to_owned(), build_database_url(&name))]).unwrap();
    database::open_pool(&config.database)
        .await
        .unwrap_or_else(|error| panic!("{error}"));
    name
}

/// Drops old templates, and the databases of runs that were killed.
async fn drop_leftover_databases(admin: &mut PgConnection) {
    let names: Vec<String> = sqlx::query_scalar(
        "SELECT datname::text FROM pg_database WHERE substring(datname FROM $1)::bigint < $2",
    )
    .bind(format!(r"^{NAME_PREFIX}(\d{{6}})_\w+$"))
    .bind(get_current_hour() - 1)
    .fetch_all(admin)
    .await
    .unwrap();
    for name in names {
        execute_as_admin(format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)")).await;
    }
}
