use reqwest::{ClientBuilder, StatusCode, Url, redirect::Policy};

use super::{CONNECT_TIMEOUT, DownloadError, DownloadFile, READ_TIMEOUT, describe_root_cause};

/// Download sites redirect a `-latest` name to a dated file or a mirror.
const MAX_REDIRECT_COUNT: usize = 5;

pub async fn download(
    client: ClientBuilder,
    url: Url,
    file: &mut DownloadFile,
) -> Result<(), DownloadError> {
    let redirect_policy = Policy::custom(|attempt| {
        if attempt.url().scheme() == "https" {
            Policy::limited(MAX_REDIRECT_COUNT).redirect(attempt)
        } else {
            attempt.error("the server redirects to a URL that is not HTTPS")
        }
    });
    let client = client
        .redirect(redirect_policy)
        .referer(false)
        .connect_timeout(CONNECT_TIMEOUT)
        .read_timeout(READ_TIMEOUT)
        .build()
        .map_err(to_download_error)?;
    let mut response = client.get(url).send().await.map_err(to_download_error)?;
    if response.status() != StatusCode::OK {
        return Err(DownloadError::Status(response.status()));
    }
    file.set_declared_length(response.content_length())?;
    while file.write_chunk(response.chunk().await).await? {}
    Ok(())
}

fn to_download_error(error: reqwest::Error) -> DownloadError {
    DownloadError::Request(describe_root_cause(&error.without_url()))
}
