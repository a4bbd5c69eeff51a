//! An import that is interrupted, and requests while one runs.

use std::process::Stdio;

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tempfile::TempDir;
use tokio::process::Child;

use super::extract::*;
use crate::support::{TestApp, build_command, build_variables, wait_until};

/// In the order in which an import writes them.
const TABLES: [&str; 6] = [
    "dataset_version",
    "extracts",
    "coverage",
    "buildings",
    "places",
    "walk_features",
];

fn build_version(id: i64) -> Extract {
    let street = [(0, 50), (100, 50)];
    Extract::new()
        .bounds(5000)
        .monument(id, (0, 0))
        .square(id, (50, 0), 20, "building=yes")
        .way(id + 100, &street, "highway=footway")
}

/// The ids of the places and buildings that the API serves, and of the stored paths.
async fn list_ids(app: &TestApp) -> Vec<String> {
    let objects = [list_places(app).await, list_buildings(app).await].concat();
    let served = objects
        .iter()
        .map(|object| object["id"].as_str().unwrap().to_owned());
    let query = sqlx::query_scalar("SELECT id FROM walk_features WHERE id LIKE 'osm:w10_'");
    served
        .chain(query.fetch_all(&app.state.pool).await.unwrap())
        .collect()
}

/// The `import` command, stopped at its first write to one table.
struct BlockedImport {
    process: Child,
    lock_holder: PgConnection,
    _directory: TempDir,
}

impl BlockedImport {
    async fn start(app: &TestApp, extract: &Extract, table: &str) -> Self {
        let mut lock_holder = PgConnection::connect(&app.database.url).await.unwrap();
        sqlx::raw_sql(AssertSqlSafe(format!("BEGIN; LOCK {table} IN SHARE MODE")))
            .execute(&mut lock_holder)
            .await
            .unwrap();
        let directory = TempDir::new().unwrap();
        std::fs::write(directory.path().join("map.osm"), extract.to_xml()).unwrap();
        let process = build_command(&directory, build_variables(&app.database, &[]))
            .args(["import", "map.osm"])
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        wait_until("the import waits for the lock", async || {
            sqlx::query_scalar(
                "SELECT EXISTS (SELECT FROM pg_locks JOIN pg_database ON oid = database
                                WHERE NOT granted AND relation = $1::regclass
                                  AND datname = current_database())",
            )
            .bind(table)
            .fetch_one(&app.state.pool)
            .await
            .unwrap()
        })
        .await;
        Self {
            process,
            lock_holder,
            _directory: directory,
        }
    }

    async fn kill(mut self) {
        self.process.kill().await.unwrap();
        self.lock_holder.close().await.unwrap();
    }

    /// Returns what the command printed.
    async fn finish(self) -> String {
        self.lock_holder.close().await.unwrap();
        let output = self.process.wait_with_output().await.unwrap();
        assert!(output.status.success());
        String::from_utf8(output.stdout).unwrap()
    }
}

#[tokio::test]
async fn an_import_killed_at_any_table_leaves_the_old_data_whole() {
    let app = build_version(1).serve().await;

    for table in TABLES {
        BlockedImport::start(&app, &build_version(2), table)
            .await
            .kill()
            .await;
    }

    assert_eq!(list_ids(&app).await, ["osm:n1", "osm:w1", "osm:w101"]);
}

#[tokio::test]
async fn an_import_succeeds_after_a_killed_one() {
    let app = build_version(1).serve().await;
    BlockedImport::start(&app, &build_version(2), "places")
        .await
        .kill()
        .await;

    build_version(3).import_into(&app).await;

    assert_eq!(list_ids(&app).await, ["osm:n3", "osm:w3", "osm:w103"]);
}

#[tokio::test]
async fn requests_see_the_old_data_until_an_import_commits() {
    let app = build_version(1).serve().await;
    let import = BlockedImport::start(&app, &build_version(2), "walk_features").await;

    let ids_during = list_ids(&app).await;
    import.finish().await;

    assert_eq!(ids_during, ["osm:n1", "osm:w1", "osm:w101"]);
    assert_eq!(list_ids(&app).await, ["osm:n2", "osm:w2", "osm:w102"]);
}

#[tokio::test]
async fn the_command_ends_with_a_summary() {
    let app = build_version(1).serve().await;

    let output = BlockedImport::start(&app, &build_version(2), "places")
        .await
        .finish()
        .await;

    assert!(
        output.contains("Places     1 (1 added, 0 updated, 1 removed"),
        "{output}"
    );
}
