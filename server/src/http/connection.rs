//! Accepts connections. `axum::serve` sets no timeout on headers, so a silent client could hold
//! a connection for ever.

use std::{net::SocketAddr, pin::pin, time::Duration};

use axum::{Router, extract::ConnectInfo, serve::Listener};
use hyper::{Request, body::Incoming, server::conn::http1, service::service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use tokio::net::{TcpListener, TcpStream};
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use tower::Service;

/// Serves until `shutdown`, then stops listening and waits for the running requests.
/// A connection that sends no complete request head for `idle_timeout` is closed.
pub async fn serve_connections(
    mut listener: TcpListener,
    router: Router,
    idle_timeout: Duration,
    shutdown: &CancellationToken,
) {
    let connections = TaskTracker::new();
    while let Some((stream, peer)) = shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        connections.spawn(serve_connection(
            stream,
            peer,
            router.clone(),
            idle_timeout,
            shutdown.child_token(),
        ));
    }
    drop(listener);
    connections.close();
    connections.wait().await;
}

async fn serve_connection(
    stream: TcpStream,
    peer: SocketAddr,
    router: Router,
    idle_timeout: Duration,
    shutdown: CancellationToken,
) {
    if let Err(error) = stream.set_nodelay(true) {
        tracing::debug!("cannot set TCP_NODELAY: {error}");
    }
    let service = service_fn(|mut request: Request<Incoming>| {
        request.extensions_mut().insert(ConnectInfo(peer));
        router.clone().call(request)
    });
    let mut connection = pin!(
        http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(idle_timeout)
            .serve_connection(TokioIo::new(stream), service)
    );
    let outcome = if let Some(outcome) = shutdown.run_until_cancelled(connection.as_mut()).await {
        outcome
    } else {
        connection.as_mut().graceful_shutdown();
        connection.await
    };
    if let Err(error) = outcome {
        tracing::debug!("connection ended: {error}");
    }
}
