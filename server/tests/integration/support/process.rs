use std::process::{ExitStatus, Stdio};

use tempfile::TempDir;
use tokio::process::{Child, Command};

use super::{ApiClient, TestDatabase, build_variables, wait_until};

/// The real binary, with only the given settings. It runs in `directory`, away from any `.env`.
pub fn build_command(directory: &TempDir, variables: Vec<(String, String)>) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_yonder-server"));
    let postgres_variables =
        std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME");
    command
        .current_dir(directory)
        .env_clear()
        .envs(postgres_variables)
        .envs(variables)
        .kill_on_drop(true);
    command
}

/// `yonder-server serve`, killed with this value.
pub struct ServerProcess {
    pub api: ApiClient,
    child: Child,
    directory: TempDir,
}

impl ServerProcess {
    pub async fn start(database: &TestDatabase, variables: &[(&str, &str)]) -> Self {
        let directory = TempDir::new().unwrap();
        let log = std::fs::File::create(directory.path().join("log")).unwrap();
        let child = build_command(&directory, build_variables(database, variables))
            .arg("serve")
            .stdout(Stdio::from(log.try_clone().unwrap()))
            .stderr(Stdio::from(log))
            .spawn()
            .unwrap();
        let mut process = Self {
            api: ApiClient::new(String::new()),
            child,
            directory,
        };
        wait_until("the server listens", async || {
            process.find_base_url().is_some()
        })
        .await;
        process.api.base_url = process.find_base_url().unwrap();
        process
    }

    /// Standard output and standard error.
    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.directory.path().join("log")).unwrap()
    }

    /// Sends SIGTERM, and waits until the server has begun to shut down.
    pub async fn terminate(&self) {
        let statement = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &statement])
                .status()
                .await
                .unwrap()
                .success()
        );
        wait_until("the server shuts down", async || {
            self.read_log().contains("shutting down")
        })
        .await;
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().await.unwrap()
    }

    fn find_base_url(&self) -> Option<String> {
        Some(
            self.read_log()
                .split_once("listening on ")?
                .1
                .split_once('\n')?
                .0
                .to_owned(),
        )
    }
}
