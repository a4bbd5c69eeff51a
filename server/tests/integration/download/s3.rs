use axum::{error_handling::HandleError, http::StatusCode};
use s3s::{auth::SimpleAuth, service::S3ServiceBuilder};
use tokio::{net::TcpListener, process::Command};

use super::EXTRACT;
use crate::support::{TestDatabase, build_variables};

const ACCESS_KEY: &str = "test-access-key";
const SECRET_KEY: &str = "test-secret-key";
const OBJECT_URL: &str = "s3://maps/2027/old town.osm";

/// Runs the binary's `import` against a new S3 server that holds `OBJECT_URL`. Returns the names
/// of the imported places, or the error output.
async fn run_import(url: &str, overrides: &[(&str, &str)]) -> Result<Vec<String>, String> {
    let directory = tempfile::tempdir().unwrap();
    std::fs::create_dir_all(directory.path().join("maps/2027")).unwrap();
    std::fs::write(directory.path().join("maps/2027/old town.osm"), EXTRACT).unwrap();
    let mut builder = S3ServiceBuilder::new(s3s_fs::FileSystem::new(&directory).unwrap());
    builder.set_auth(SimpleAuth::from_single(ACCESS_KEY, SECRET_KEY));
    let service = HandleError::new(builder.build(), async |_: s3s::HttpError| {
        StatusCode::INTERNAL_SERVER_ERROR
    });
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let endpoint = format!("http://{}", listener.local_addr().unwrap());
    tokio::spawn(
        axum::serve(listener, axum::Router::new().fallback_service(service)).into_future(),
    );

    let database = TestDatabase::create().await;
    let output = Command::new(env!("CARGO_BIN_EXE_yonder-server"))
        .args(["import", url])
        .current_dir(&directory)
        // The SDK must find no profile, role or endpoint of the machine that runs the tests.
        .env_clear()
        .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "USER"))
        .env("HOME", directory.path())
        .envs([
            ("AWS_EC2_METADATA_DISABLED", "true"),
            ("AWS_ENDPOINT_URL", &endpoint),
            ("AWS_REGION", "us-east-1"),
            ("AWS_ACCESS_KEY_ID", ACCESS_KEY),
            ("AWS_SECRET_ACCESS_KEY", SECRET_KEY),
        ])
        .envs(build_variables(&database, overrides))
        .output()
        .await
        .unwrap();
    let error_output = String::from_utf8(output.stderr).unwrap();
    assert!(
        ![ACCESS_KEY, SECRET_KEY]
            .iter()
            .any(|key| error_output.contains(key)),
        "{error_output}"
    );
    if !output.status.success() {
        return Err(error_output);
    }
    let pool = sqlx::PgPool::connect(&database.url).await.unwrap();
    Ok(sqlx::query_scalar("SELECT name FROM places")
        .fetch_all(&pool)
        .await
        .unwrap())
}

#[tokio::test]
async fn imports_an_object() {
    assert_eq!(run_import(OBJECT_URL, &[]).await.unwrap(), ["Fort"]);
}

#[tokio::test]
async fn reports_a_missing_object() {
    let message = run_import("s3://maps/other.osm", &[]).await.unwrap_err();

    assert!(message.contains("S3 answered NoSuchKey"), "{message}");
}

#[tokio::test]
async fn reports_a_wrong_secret_key() {
    let message = run_import(
        OBJECT_URL,
        &[("AWS_SECRET_ACCESS_KEY", "test-secret-key-2")],
    )
    .await
    .unwrap_err();

    assert!(
        message.contains("S3 answered SignatureDoesNotMatch"),
        "{message}"
    );
}

#[tokio::test]
async fn rejects_an_object_over_the_limit() {
    let message = run_import(OBJECT_URL, &[("MAX_DOWNLOAD_MB", "0")])
        .await
        .unwrap_err();

    assert!(message.contains("MAX_DOWNLOAD_MB"), "{message}");
}

#[tokio::test]
async fn rejects_a_url_without_a_key_or_with_credentials() {
    for url in [
        "s3://maps",
        &format!("s3://{ACCESS_KEY}:{SECRET_KEY}@maps/town.osm"),
    ] {
        let message = run_import(url, &[]).await.unwrap_err();

        assert!(message.contains("s3://BUCKET/KEY"), "{message}");
    }
}
