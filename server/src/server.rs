//! The life cycle of a server process: the HTTP listener and the job workers.

use std::{io, net::SocketAddr, sync::Arc, time::Duration};

use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use crate::{
    config::Config,
    database::{self, DatabaseError},
    http, jobs,
    state::{AppContext, AppState},
};

/// Below the 30 s after which container runtimes commonly kill a process.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(25);

#[derive(Debug, thiserror::Error)]
pub enum ServerError {
    #[error(transparent)]
    Database(#[from] DatabaseError),
    #[error(
        "cannot listen on {address} ({source}). Stop the process that uses it, or set LISTEN_ADDRESS."
    )]
    Bind {
        address: SocketAddr,
        source: io::Error,
    },
    #[error("cannot create the upstream HTTP client: {0}")]
    Client(#[from] reqwest::Error),
    #[error(transparent)]
    Io(#[from] io::Error),
}

pub struct Server {
    pub address: SocketAddr,
    pub state: AppState,
    listener: TcpListener,
}

impl Server {
    /// Migrates the database and binds the listen address.
    pub async fn bind(config: Config) -> Result<Self, ServerError> {
        let pool = database::open_pool(&config.database).await?;
        let address = config.http.listen_address;
        let listener = TcpListener::bind(address)
            .await
            .map_err(|source| ServerError::Bind { address, source })?;
        Ok(Self {
            address: listener.local_addr()?,
            state: Arc::new(AppContext::new(config, pool)?),
            listener,
        })
    }

    /// Serves until `shutdown` is cancelled, then finishes the running requests and jobs.
    pub async fn run(self, shutdown: CancellationToken) {
        let router = http::build_router(&self.state);
        let idle_timeout = self.state.config.http.idle_timeout;
        let requests =
            http::connection::serve_connections(self.listener, router, idle_timeout, &shutdown);
        let work = futures::future::join(requests, jobs::run_workers(&self.state, &shutdown));
        let drain_timeout = async {
            shutdown.cancelled().await;
            tokio::time::sleep(DRAIN_TIMEOUT).await;
        };
        tokio::select! {
            ((), ()) = work => {}
            () = self.state.rate_limits.evict_idle_clients() => {}
            () = drain_timeout => tracing::warn!("requests or jobs are unfinished after {DRAIN_TIMEOUT:?}"),
        }
    }
}

/// Runs a server until SIGTERM or Ctrl-C.
pub async fn serve_until_signal(config: Config) -> Result<(), ServerError> {
    let server = Server::bind(config).await?;
    let shutdown = CancellationToken::new();
    let signal = listen_for_signal()?;
    tokio::spawn({
        let shutdown = shutdown.clone();
        async move {
            signal.await;
            tracing::info!("shutting down");
            shutdown.cancel();
        }
    });
    tracing::info!("listening on http://{}", server.address);
    server.run(shutdown).await;
    Ok(())
}

#[cfg(unix)]
fn listen_for_signal() -> io::Result<impl Future<Output = ()>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    Ok(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
    })
}

#[cfg(windows)]
fn listen_for_signal() -> io::Result<impl Future<Output = ()>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move {
        interrupt.recv().await;
    })
}
