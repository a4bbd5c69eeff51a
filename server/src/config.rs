//! Typed settings, read from the environment and `.env`.

use std::{
    collections::HashMap, fmt::Display, net::SocketAddr, num::NonZeroU32, path::Path, str::FromStr,
    time::Duration,
};

use sqlx::postgres::PgConnectOptions;
use url::Url;

pub const DEFAULT_DATABASE_URL: &str = "postgres://localhost/yonder_dev";

/// Stands for the language code in `WIKIPEDIA_URL`.
pub const LANGUAGE_PLACEHOLDER: &str = "{language}";

/// Relative to the working directory: the repository root, then a deployment's own directory.
const ENV_FILE_PATHS: [&str; 2] = ["server/.env", ".env"];

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    /// The value is left out, because it can be a secret.
    #[error("{name} is invalid: {reason}")]
    InvalidVariable { name: &'static str, reason: String },
    #[error("{path} has a line that is not NAME=value. Put a value with spaces in double quotes.")]
    EnvFileSyntax { path: &'static str },
    #[error("cannot read {path}: {source}")]
    EnvFile {
        path: &'static str,
        source: dotenvy::Error,
    },
}

#[derive(Clone)]
pub struct Config {
    pub database: DatabaseConfig,
    pub http: HttpConfig,
    /// Sent to every upstream.
    pub user_agent: String,
    /// `None` turns off on-demand coverage.
    pub overpass_url: Option<Url>,
    /// Requests a day, over all processes.
    pub overpass_daily_limit: i32,
    pub wikipedia: Option<WikipediaConfig>,
    pub nps: Option<NpsConfig>,
    /// The largest extract that `import` downloads.
    pub max_download_bytes: u64,
}

#[derive(Clone)]
pub struct DatabaseConfig {
    pub connect_options: PgConnectOptions,
    pub pool_size: NonZeroU32,
}

#[derive(Clone)]
pub struct HttpConfig {
    pub listen_address: SocketAddr,
    /// Requests per client. `None` turns off this limit and `upstream_limit_per_hour`.
    pub rate_limit_per_minute: Option<NonZeroU32>,
    /// Upstream jobs that one client can start.
    pub upstream_limit_per_hour: NonZeroU32,
    /// Reverse proxies in front of the server that append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    pub request_timeout: Duration,
    /// How long a connection may go without a complete request head.
    pub idle_timeout: Duration,
    pub response_cache_bytes: u64,
    pub graph_cache_bytes: u64,
    pub response_cache_ttl: Duration,
}

#[derive(Clone)]
pub struct WikipediaConfig {
    /// The Action API's URL, containing [`LANGUAGE_PLACEHOLDER`].
    pub url_template: String,
    pub wikidata_url: Url,
    pub requests_per_minute: NonZeroU32,
}

#[derive(Clone)]
pub struct NpsConfig {
    pub base_url: Url,
    pub api_key: String,
}

impl Config {
    /// Adds the `.env` file to the environment, then reads the environment.
    pub fn load() -> Result<Self, ConfigError> {
        if let Some(path) = ENV_FILE_PATHS
            .into_iter()
            .find(|path| Path::new(path).is_file())
        {
            dotenvy::from_path(path).map_err(|source| match source {
                dotenvy::Error::LineParse(..) => ConfigError::EnvFileSyntax { path },
                source => ConfigError::EnvFile { path, source },
            })?;
        }
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self::from_variables(variables)
    }

    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> Result<Self, ConfigError> {
        let variables = Variables(variables.into_iter().collect());
        Ok(Self {
            database: DatabaseConfig {
                connect_options: variables.parse_or("DATABASE_URL", DEFAULT_DATABASE_URL)?,
                pool_size: variables.parse_or("DATABASE_POOL_SIZE", "10")?,
            },
            http: read_http_config(&variables)?,
            user_agent: read_user_agent(&variables)?,
            overpass_url: variables
                .get("OVERPASS_URL")
                .map(|value| parse_http_url("OVERPASS_URL", value))
                .transpose()?,
            overpass_daily_limit: variables.parse_or("OVERPASS_DAILY_LIMIT", "1000")?,
            wikipedia: read_wikipedia_config(&variables)?,
            nps: read_nps_config(&variables)?,
            max_download_bytes: u64::from(variables.parse_or::<u32>("MAX_DOWNLOAD_MB", "4096")?)
                << 20,
        })
    }
}

fn read_http_config(variables: &Variables) -> Result<HttpConfig, ConfigError> {
    let timeout_ms: NonZeroU32 = variables.parse_or("REQUEST_TIMEOUT_MS", "7000")?;
    let idle_timeout_seconds: NonZeroU32 = variables.parse_or("IDLE_TIMEOUT_SECONDS", "75")?;
    let cache_mb: u32 = variables.parse_or("RESPONSE_CACHE_MB", "128")?;
    let graph_cache_mb: u32 = variables.parse_or("GRAPH_CACHE_MB", "512")?;
    let cache_ttl_seconds: u32 = variables.parse_or("RESPONSE_CACHE_TTL_SECONDS", "60")?;
    Ok(HttpConfig {
        listen_address: variables.parse_or("LISTEN_ADDRESS", "127.0.0.1:3000")?,
        rate_limit_per_minute: NonZeroU32::new(variables.parse_or("RATE_LIMIT_PER_MINUTE", "300")?),
        upstream_limit_per_hour: variables.parse_or("UPSTREAM_LIMIT_PER_HOUR", "300")?,
        trusted_proxy_count: variables.parse_or("TRUSTED_PROXY_COUNT", "0")?,
        request_timeout: Duration::from_millis(timeout_ms.get().into()),
        idle_timeout: Duration::from_secs(idle_timeout_seconds.get().into()),
        response_cache_bytes: u64::from(cache_mb) << 20,
        graph_cache_bytes: u64::from(graph_cache_mb) << 20,
        response_cache_ttl: Duration::from_secs(cache_ttl_seconds.into()),
    })
}

fn read_user_agent(variables: &Variables) -> Result<String, ConfigError> {
    let product = concat!("Yonder/", env!("CARGO_PKG_VERSION"));
    match variables.get("WIKIMEDIA_CONTACT") {
        None => Ok(product.to_owned()),
        Some(contact)
            if contact.contains(['@', '/', '.']) && !contact.contains(char::is_control) =>
        {
            Ok(format!("{product} ({contact})"))
        }
        Some(_) => Err(reject_variable(
            "WIKIMEDIA_CONTACT",
            "expected an email address or a URL",
        )),
    }
}

fn read_wikipedia_config(variables: &Variables) -> Result<Option<WikipediaConfig>, ConfigError> {
    if variables.get("WIKIMEDIA_CONTACT").is_none() {
        return Ok(None);
    }
    let url_template = variables
        .get("WIKIPEDIA_URL")
        .unwrap_or("https://{language}.wikipedia.org/w/api.php");
    if !url_template.contains(LANGUAGE_PLACEHOLDER) {
        return Err(reject_variable(
            "WIKIPEDIA_URL",
            "expected it to contain {language}",
        ));
    }
    parse_http_url(
        "WIKIPEDIA_URL",
        &url_template.replace(LANGUAGE_PLACEHOLDER, "en"),
    )?;
    let wikidata_url = variables
        .get("WIKIDATA_URL")
        .unwrap_or("https://www.wikidata.org/w/api.php");
    Ok(Some(WikipediaConfig {
        url_template: url_template.to_owned(),
        wikidata_url: parse_http_url("WIKIDATA_URL", wikidata_url)?,
        requests_per_minute: variables.parse_or("WIKIMEDIA_REQUESTS_PER_MINUTE", "180")?,
    }))
}

fn read_nps_config(variables: &Variables) -> Result<Option<NpsConfig>, ConfigError> {
    let Some(api_key) = variables.get("NPS_API_KEY") else {
        return Ok(None);
    };
    let base_url = variables
        .get("NPS_URL")
        .unwrap_or("https://developer.nps.gov/api/v1");
    Ok(Some(NpsConfig {
        base_url: parse_http_url("NPS_URL", base_url)?,
        api_key: api_key.to_owned(),
    }))
}

fn parse_http_url(name: &'static str, value: &str) -> Result<Url, ConfigError> {
    Url::parse(value)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or_else(|| reject_variable(name, "expected an http:// or https:// URL"))
}

fn reject_variable(name: &'static str, reason: impl Display) -> ConfigError {
    ConfigError::InvalidVariable {
        name,
        reason: reason.to_string(),
    }
}

struct Variables(HashMap<String, String>);

impl Variables {
    /// An empty value counts as unset.
    fn get(&self, name: &str) -> Option<&str> {
        self.0
            .get(name)
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
    }

    fn parse_or<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
        default: &str,
    ) -> Result<T, ConfigError> {
        self.get(name).unwrap_or(default).parse().map_err(|error| {
            reject_variable(name, format_args!("{error} (the default is {default})"))
        })
    }
}
