//! Makes the extract that `import` names available as a local file.
//!
//! A URL can hold credentials in its user information, path or query, so no message repeats it.

mod https;
#[cfg(feature = "s3")]
mod s3;

use std::{
    error::Error,
    path::{Path, PathBuf},
    time::Duration,
};

use indicatif::ProgressBar;
use reqwest::{ClientBuilder, StatusCode};
use tempfile::{NamedTempFile, TempPath};
use tokio::{fs::File, io::AsyncWriteExt};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// Applies to each read, since a large extract can take hours in total.
const READ_TIMEOUT: Duration = Duration::from_mins(1);

#[derive(Debug, thiserror::Error)]
pub enum DownloadError {
    #[error("the extract must be a path, an https:// URL or an s3:// URL")]
    UnsupportedScheme,
    #[error("the extract's URL is invalid: {0}")]
    InvalidUrl(#[from] url::ParseError),
    #[error(
        "an S3 URL must have the form s3://BUCKET/KEY, with credentials in the AWS_* variables"
    )]
    InvalidS3Url,
    #[error(
        "this build cannot read s3:// URLs. Build the server with `--features s3`, or download the file first."
    )]
    S3Disabled,
    #[error("cannot download the extract: {0}")]
    Request(String),
    #[error("cannot download the extract: the server answered {0}")]
    Status(StatusCode),
    #[error("the download broke off after {received_bytes} bytes. Run the import again.")]
    Interrupted { received_bytes: u64 },
    #[error(
        "the extract exceeds {max_bytes} bytes. Choose a smaller region, or raise MAX_DOWNLOAD_MB."
    )]
    TooLarge { max_bytes: u64 },
    #[error(
        "cannot write the download to the temporary directory ({0}). Set TMPDIR to another one."
    )]
    Io(#[from] std::io::Error),
}

#[derive(Debug)]
pub enum LocalExtract {
    Existing(PathBuf),
    /// Deleted with this value.
    Downloaded(TempPath),
}

impl AsRef<Path> for LocalExtract {
    fn as_ref(&self) -> &Path {
        match self {
            Self::Existing(path) => path,
            Self::Downloaded(path) => path,
        }
    }
}

/// `location` is a path, an `https://` URL or an `s3://` URL. `client` serves HTTPS only.
pub async fn fetch_extract(
    location: &str,
    client: ClientBuilder,
    max_bytes: u64,
    progress: &ProgressBar,
) -> Result<LocalExtract, DownloadError> {
    let Some((scheme, remainder)) = location.split_once("://") else {
        return Ok(LocalExtract::Existing(location.into()));
    };
    progress.set_message("Downloading");
    let mut file = DownloadFile::create(max_bytes, progress)?;
    match scheme.trim().to_ascii_lowercase().as_str() {
        "https" => https::download(client, location.parse()?, &mut file).await?,
        "s3" => download_s3(remainder, &mut file).await?,
        _ => return Err(DownloadError::UnsupportedScheme),
    }
    progress.reset();
    Ok(LocalExtract::Downloaded(file.finish().await?))
}

#[cfg(feature = "s3")]
use self::s3::download as download_s3;

#[cfg(not(feature = "s3"))]
fn download_s3(_: &str, _: &mut DownloadFile) -> std::future::Ready<Result<(), DownloadError>> {
    std::future::ready(Err(DownloadError::S3Disabled))
}

/// A temporary file of bounded size.
struct DownloadFile {
    file: File,
    path: TempPath,
    received_bytes: u64,
    max_bytes: u64,
    progress: ProgressBar,
}

impl DownloadFile {
    fn create(max_bytes: u64, progress: &ProgressBar) -> Result<Self, DownloadError> {
        let (file, path) = NamedTempFile::with_prefix("yonder-download-")?.into_parts();
        Ok(Self {
            file: file.into(),
            path,
            received_bytes: 0,
            max_bytes,
            progress: progress.clone(),
        })
    }

    /// Refuses an oversized extract before any of it is transferred.
    fn set_declared_length(&self, length: Option<u64>) -> Result<(), DownloadError> {
        length.map_or(Ok(()), |length| {
            self.progress.set_length(length);
            self.check_length(length)
        })
    }

    /// Writes the next chunk of a body. Returns `false` at the end of the body.
    async fn write_chunk<E>(
        &mut self,
        chunk: Result<Option<bytes::Bytes>, E>,
    ) -> Result<bool, DownloadError> {
        let received_bytes = self.received_bytes;
        let Some(chunk) = chunk.map_err(|_| DownloadError::Interrupted { received_bytes })? else {
            return Ok(false);
        };
        self.received_bytes += chunk.len() as u64;
        self.check_length(self.received_bytes)?;
        self.file.write_all(&chunk).await?;
        self.progress.set_position(self.received_bytes);
        Ok(true)
    }

    fn check_length(&self, length: u64) -> Result<(), DownloadError> {
        if length > self.max_bytes {
            return Err(DownloadError::TooLarge {
                max_bytes: self.max_bytes,
            });
        }
        Ok(())
    }

    async fn finish(mut self) -> Result<TempPath, DownloadError> {
        self.file.flush().await?;
        Ok(self.path)
    }
}

/// The outer errors of an HTTP client say only that a request failed.
fn describe_root_cause(error: &dyn Error) -> String {
    error
        .source()
        .map_or_else(|| error.to_string(), describe_root_cause)
}
