//! `GET /places/{id}/sources`, `import-sources`, and the jobs that fetch stories.

mod jobs;
mod mock_nps;
pub mod mock_wikimedia;
mod nps;
mod operator;
mod reference;
mod wikipedia;

use serde_json::Value;

use crate::support::{TestApp, wait_until};

impl TestApp {
    pub async fn find_place_id(&self, name: &str) -> String {
        let query =
            sqlx::query_scalar("SELECT id FROM places WHERE name = $1 ORDER BY notability DESC");
        query
            .bind(name)
            .fetch_one(&self.state.pool)
            .await
            .unwrap_or_else(|error| panic!("{name}: {error}"))
    }

    pub async fn build_sources_path(&self, name: &str, language: &str) -> String {
        format!(
            "/places/{}/sources?language={language}",
            self.find_place_id(name).await
        )
    }

    /// Asks again while sources are pending, as the app does, and returns the first source.
    pub async fn fetch_best_source(&self, name: &str, language: &str) -> Value {
        let path = self.build_sources_path(name, language).await;
        let mut body = Value::Null;
        wait_until("no source is pending", async || {
            body = self.get(&path).await.expect_ok();
            body["hasPendingSources"] == false
        })
        .await;
        body["sources"][0].take()
    }

    pub async fn count_unfinished_jobs(&self) -> i64 {
        let query = sqlx::query_scalar("SELECT count(*) FROM apalis.jobs WHERE status <> 'Done'");
        query.fetch_one(&self.state.pool).await.unwrap()
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }
}
