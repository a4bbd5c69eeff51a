source 'https://rubygems.org'

# Installs the iOS project's dependencies; `npm run ios` runs it.
gem 'cocoapods', '~> 1.16'

# Ruby 3.4 no longer bundles these.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
