use std::sync::Arc;

use indicatif::ProgressBar;
use reqwest::Certificate;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
};
use tokio_rustls::{
    TlsAcceptor,
    rustls::{ServerConfig, crypto::aws_lc_rs},
};
use yonder_server::download::{DownloadError, LocalExtract, fetch_extract};

use super::EXTRACT;

const MAX_BYTES: u64 = 1000;

/// Answers each connection with the next of its raw responses, which can be malformed.
struct TlsServer {
    port: u16,
    certificates: Vec<Certificate>,
}

impl TlsServer {
    async fn start(responses: &[&str]) -> Self {
        let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
        let (certificate, key) = (identity.cert.der(), identity.signing_key.serialize_der());
        let config = ServerConfig::builder_with_provider(Arc::new(aws_lc_rs::default_provider()))
            .with_safe_default_protocol_versions()
            .unwrap()
            .with_no_client_auth()
            .with_single_cert(vec![certificate.clone()], key.try_into().unwrap());
        let acceptor = TlsAcceptor::from(Arc::new(config.unwrap()));
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let port = listener.local_addr().unwrap().port();
        let responses: Vec<String> = responses.iter().map(|&text| text.to_owned()).collect();
        tokio::spawn(async move {
            for response in responses {
                let mut stream = acceptor.accept(listener.accept().await?.0).await?;
                let mut lines = BufReader::new(&mut stream).lines();
                while lines
                    .next_line()
                    .await?
                    .is_some_and(|line| !line.is_empty())
                {}
                stream.write_all(response.as_bytes()).await?;
                stream.shutdown().await?;
            }
            std::io::Result::Ok(())
        });
        Self {
            port,
            certificates: vec![Certificate::from_der(certificate).unwrap()],
        }
    }

    async fn fetch(self) -> Result<LocalExtract, DownloadError> {
        let url = format!(
            "https://user:secret@127.0.0.1:{}/town.osm?token=secret",
            self.port
        );
        let client = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only(self.certificates);
        fetch_extract(&url, client, MAX_BYTES, &ProgressBar::hidden()).await
    }

    /// Also asserts that the message repeats no credentials.
    async fn fetch_error(self) -> String {
        let message = self.fetch().await.unwrap_err().to_string();
        assert!(!message.contains("secret"), "{message}");
        message
    }
}

fn build_response(content_length: usize, body: &str) -> String {
    format!("HTTP/1.1 200 OK\r\nContent-Length: {content_length}\r\n\r\n{body}")
}

fn build_redirect(location: &str) -> String {
    format!("HTTP/1.1 302 Found\r\nLocation: {location}\r\nConnection: close\r\n\r\n")
}

#[tokio::test]
async fn downloads_through_a_redirect() {
    let server = TlsServer::start(&[
        &build_redirect("/dated.osm"),
        &build_response(EXTRACT.len(), EXTRACT),
    ])
    .await;

    assert_eq!(
        std::fs::read_to_string(server.fetch().await.unwrap()).unwrap(),
        EXTRACT
    );
}

#[tokio::test]
async fn deletes_the_download_after_use() {
    let server = TlsServer::start(&[&build_response(EXTRACT.len(), EXTRACT)]).await;

    let path = server.fetch().await.unwrap().as_ref().to_owned();

    assert!(!path.exists());
}

#[tokio::test]
async fn refuses_a_redirect_to_plain_http() {
    let plain_server = wiremock::MockServer::start().await;
    let server = TlsServer::start(&[&build_redirect(&format!(
        "{}/?token=secret",
        plain_server.uri()
    ))])
    .await;

    assert!(
        server
            .fetch_error()
            .await
            .ends_with("a URL that is not HTTPS")
    );
}

#[tokio::test]
async fn refuses_an_untrusted_certificate() {
    let mut server = TlsServer::start(&[&build_response(EXTRACT.len(), EXTRACT)]).await;
    server.certificates.clear();

    assert!(server.fetch_error().await.contains("certificate"));
}

#[tokio::test]
async fn reports_the_status_of_a_failed_request() {
    let server = TlsServer::start(&["HTTP/1.1 404 Not Found\r\n\r\n"]).await;

    assert!(server.fetch_error().await.ends_with("404 Not Found"));
}

#[tokio::test]
async fn rejects_a_truncated_body() {
    let server = TlsServer::start(&[&build_response(EXTRACT.len(), &EXTRACT[..20])]).await;

    assert!(
        server
            .fetch_error()
            .await
            .starts_with("the download broke off")
    );
}

#[tokio::test]
async fn rejects_a_declared_length_over_the_limit() {
    let server = TlsServer::start(&[&build_response(1001, "")]).await;

    assert!(
        server
            .fetch_error()
            .await
            .starts_with("the extract exceeds 1000 bytes")
    );
}

#[tokio::test]
async fn stops_a_body_of_unknown_length_at_the_limit() {
    let server = TlsServer::start(&[&format!("HTTP/1.1 200 OK\r\n\r\n{}", "x".repeat(1001))]).await;

    assert!(
        server
            .fetch_error()
            .await
            .starts_with("the extract exceeds 1000 bytes")
    );
}
