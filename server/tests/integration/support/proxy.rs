use tokio::{
    io::copy_bidirectional,
    net::{TcpListener, TcpStream},
    sync::watch,
};
use url::Url;

use super::TestDatabase;

/// A TCP proxy to one test's database, which can simulate an outage.
pub struct DatabaseProxy {
    pub url: String,
    is_online: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(database: &TestDatabase) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = Url::parse(&database.url).unwrap();
        let target = format!("{}:{}", url.host_str().unwrap(), url.port().unwrap_or(5432));
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();
        let (is_online, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self {
            url: url.into(),
            is_online,
        }
    }

    /// While offline, the proxy closes every open connection and every new one.
    pub fn set_online(&self, is_online: bool) {
        self.is_online.send_replace(is_online);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: String,
    mut is_online: watch::Receiver<bool>,
) {
    let forwarding = async {
        let mut server = TcpStream::connect(target).await?;
        client.set_nodelay(true)?;
        server.set_nodelay(true)?;
        copy_bidirectional(&mut client, &mut server).await
    };
    tokio::select! {
        biased;
        _ = is_online.wait_for(|is_online| !is_online) => {}
        _ = forwarding => {}
    }
}
