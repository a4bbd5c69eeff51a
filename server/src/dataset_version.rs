//! The number that every import increments, and against which every cache is checked.

use std::{
    sync::Arc,
    time::{Duration, Instant},
};

use sqlx::PgPool;
use tokio::sync::Mutex;

/// Reads the version for concurrent requests with one query between them.
pub struct DatasetVersion {
    pool: PgPool,
    last_read: Mutex<Option<VersionRead>>,
}

struct VersionRead {
    started_at: Instant,
    result: Result<i64, Arc<sqlx::Error>>,
}

impl DatasetVersion {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            last_read: Mutex::new(None),
        }
    }

    /// Returns a version that was current at most `max_age` before this call. With
    /// `Duration::ZERO`, it reflects every import that has committed.
    pub async fn read(&self, max_age: Duration) -> Result<i64, Arc<sqlx::Error>> {
        let requested_at = Instant::now();
        let mut last_read = self.last_read.lock().await;
        if let Some(read) = last_read
            .as_ref()
            .filter(|read| read.started_at + max_age > requested_at)
        {
            return read.result.clone();
        }
        let started_at = Instant::now();
        let query = sqlx::query_scalar!("SELECT version FROM dataset_version");
        let result = query.fetch_one(&self.pool).await.map_err(Arc::new);
        *last_read = Some(VersionRead {
            started_at,
            result: result.clone(),
        });
        result
    }
}
