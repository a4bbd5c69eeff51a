//! Outages, signals, limits, hostile input and logs.

mod limits;
mod logs;
mod outage;
mod properties;
mod shutdown;

use sqlx::{Connection, PgConnection};

use crate::support::TestDatabase;

/// Blocks every query on `places` until the returned connection is dropped.
async fn lock_places(database: &TestDatabase) -> PgConnection {
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    sqlx::raw_sql("BEGIN; LOCK TABLE places")
        .execute(&mut connection)
        .await
        .unwrap();
    connection
}

async fn wait_for_blocked_query(lock_holder: &mut PgConnection) {
    let query = "SELECT EXISTS (SELECT FROM pg_locks JOIN pg_database ON database = oid
                                WHERE datname = current_database() AND relation = 'places'::regclass AND NOT granted)";
    crate::support::wait_until("a query waits for the lock", async || {
        sqlx::query_scalar(query)
            .fetch_one(&mut *lock_holder)
            .await
            .unwrap()
    })
    .await;
}
