# Installs and starts what the suites need beyond Node. Sourced by .ci/run.

# Debian's pdfsig is too old to judge trust, so the validators come from conda-forge.
validators="${XDG_CACHE_HOME:-$HOME/.cache}/esign-business/validators"
verapdf="$(dirname "$validators")/verapdf"
export PATH="$validators/bin:$PATH:$verapdf/bin:/usr/sbin"

install_tools() {
  local missing=()
  command -v chromium >/dev/null || missing+=(chromium)
  command -v curl >/dev/null || missing+=(curl)
  command -v jq >/dev/null || missing+=(jq)
  command -v pgbouncer >/dev/null || missing+=(pgbouncer)
  # Pages must look the same in an older Poppler too.
  [ -x /usr/bin/pdftoppm ] || missing+=(poppler-utils)
  [ -d /usr/share/fonts/truetype/liberation ] || missing+=(fonts-liberation)
  [ -d /usr/share/fonts/opentype/urw-base35 ] || missing+=(fonts-urw-base35)
  compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || missing+=(postgresql)
  if [ ${#missing[@]} -gt 0 ]; then
    apt-get update -qq || return
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${missing[@]}" || return
  fi
  [ -x "$validators/bin/pyhanko" ] ||
    micromamba create -y -q -p "$validators" -c conda-forge pyhanko poppler qpdf || return
  [ -x "$verapdf/bin/verapdf" ] || micromamba create -y -q -p "$verapdf" -c conda-forge verapdf
}

as_postgres() {
  local programs
  programs=$(compgen -G '/usr/lib/postgresql/*/bin' | sort -V | tail -n 1)
  (cd / && runuser -u postgres -- "$programs/$1" "${@:2}")
}

start_postgres() {
  local port
  port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
  cluster=$(mktemp -d)
  chown postgres "$cluster"
  as_postgres initdb --auth=trust --encoding=UTF8 -D "$cluster/data" >/dev/null
  as_postgres pg_ctl -D "$cluster/data" -l "$cluster/log" -o "-p $port -k $cluster -c max_connections=300" -w start >/dev/null
  export ESIGN_TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
}

stop_postgres() {
  [ -n "${cluster:-}" ] || return 0
  as_postgres pg_ctl -D "$cluster/data" -m immediate stop >/dev/null || true
  rm -rf "$cluster"
}
