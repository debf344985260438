require 'fileutils'
require 'uri'

# Passes SERVER_URL from .env.phone to react-native-config and to the app's build settings.
module ServerConfig
  ENV_FILE_PATH = File.expand_path('../../.env.phone', __dir__)

  def self.install_settings(installer)
    server_uri = read_server_uri
    pods_directory = installer.sandbox.root

    # check_server_config.sh compares this copy with the original at every build.
    FileUtils.cp(ENV_FILE_PATH, pods_directory.join('phone.env.lock'))
    pods_directory.join('Server.xcconfig').write(<<~XCCONFIG)
      SERVER_SCHEME = #{server_uri.scheme}
      SERVER_HOST = #{server_uri.host.downcase}
    XCCONFIG

    # If ENVFILE is missing, react-native-config compiles in .env, which holds the server's secrets.
    # A file in Pods/ exists whenever the pod can be built.
    pods_directory.join('phone.env').write("SERVER_URL=#{server_uri}\n")
    config_target = installer.pods_project.targets.find { |target| target.name == 'react-native-config' }
    config_target.build_configurations.each do |configuration|
      configuration.build_settings['ENVFILE'] = '$(SRCROOT)/phone.env'
    end
  end

  def self.read_server_uri
    lines = File.exist?(ENV_FILE_PATH) ? File.readlines(ENV_FILE_PATH, encoding: 'bom|utf-8') : []
    assignments = lines.map(&:strip).grep_v(/\A(?:#|\z)/).join("\n")
    server_url = assignments[/\ASERVER_URL *= *["']?([^"'\s]+)["']?\z/, 1]
    raise Pod::Informative, '.env.phone must set SERVER_URL and nothing else; see .env.phone.example.' unless server_url

    server_uri = URI(server_url)
    unless server_uri.is_a?(URI::HTTP) && !server_uri.host.to_s.empty? && ['', '/'].include?(server_uri.path)
      raise Pod::Informative, "SERVER_URL must be an HTTP or HTTPS URL without a path; received \"#{server_url}\"."
    end

    server_uri
  end
end
