//! Limits per client. Addresses stay in memory, and only until their quota has refilled.

use std::{
    net::{IpAddr, Ipv6Addr, SocketAddr},
    time::Duration,
};

use axum::http::{HeaderMap, StatusCode};
use governor::{DefaultKeyedRateLimiter, Quota, clock::Clock};

use super::error::ApiError;
use crate::config::HttpConfig;

const EVICTION_INTERVAL: Duration = Duration::from_mins(1);
/// One subscriber commonly controls a whole /64.
const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

/// The sender of a request, available to handlers as an `Extension`. It has no `Debug` or
/// `Display`, so it cannot be logged.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct Client(IpAddr);

impl Client {
    /// Each trusted proxy appends its peer to `X-Forwarded-For`. Entries further left come from
    /// the client, and are ignored.
    pub(super) fn identify(peer: IpAddr, headers: &HeaderMap, trusted_proxy_count: usize) -> Self {
        let forwarded = trusted_proxy_count.checked_sub(1).and_then(|index| {
            let lines = headers.get_all("x-forwarded-for").iter().rev();
            let entry = lines
                .flat_map(|line| line.as_bytes().rsplit(|byte| *byte == b','))
                .nth(index)?;
            parse_forwarded_address(str::from_utf8(entry).ok()?.trim())
        });
        Self(match forwarded.unwrap_or(peer).to_canonical() {
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_PREFIX_MASK).into(),
            address @ IpAddr::V4(_) => address,
        })
    }
}

/// Some proxies include the port.
fn parse_forwarded_address(entry: &str) -> Option<IpAddr> {
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

pub struct RateLimits(Option<Limiters>);

struct Limiters {
    requests: DefaultKeyedRateLimiter<Client>,
    upstream_jobs: DefaultKeyedRateLimiter<Client>,
}

impl RateLimits {
    pub fn new(config: &HttpConfig) -> Self {
        Self(config.rate_limit_per_minute.map(|request_limit| Limiters {
            requests: DefaultKeyedRateLimiter::keyed(Quota::per_minute(request_limit)),
            upstream_jobs: DefaultKeyedRateLimiter::keyed(Quota::per_hour(
                config.upstream_limit_per_hour,
            )),
        }))
    }

    pub(super) fn admit_request(&self, client: Client) -> Result<(), ApiError> {
        let Some(Limiters { requests, .. }) = &self.0 else {
            return Ok(());
        };
        requests.check_key(&client).map_err(|refusal| {
            let detail = format!(
                "A client may send {} requests per minute.",
                refusal.quota().burst_size()
            );
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", detail)
                .with_retry_after(refusal.wait_time_from(requests.clock().now()))
        })
    }

    /// Counts one upstream job against `client`. When this returns false, do not enqueue the job.
    pub fn admit_upstream_job(&self, client: Client) -> bool {
        self.0
            .as_ref()
            .is_none_or(|limiters| limiters.upstream_jobs.check_key(&client).is_ok())
    }

    /// Never returns.
    pub async fn evict_idle_clients(&self) {
        loop {
            tokio::time::sleep(EVICTION_INTERVAL).await;
            for limiter in self
                .0
                .iter()
                .flat_map(|limiters| [&limiters.requests, &limiters.upstream_jobs])
            {
                limiter.retain_recent();
                limiter.shrink_to_fit();
            }
        }
    }
}
