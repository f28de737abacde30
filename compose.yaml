# Clubmatch on PostgreSQL, behind HTTPS. Settings go in .env: see docs/operating.md.
name: clubmatch

services:
  clubmatch:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    # Every setting in .env reaches the server. Those below are this file's own.
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://clubmatch@postgres/clubmatch
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      DAILY_BACKUPS: ${DAILY_BACKUPS:-on}
      # Docker's own ranges. Only the services below can reach this one.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.16.0.0/12, 192.168.0.0/16}
    volumes: [data:/data]
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: clubmatch
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=clubmatch]
      interval: 5s
      retries: 20

  https:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, '${DOMAIN}', --to, 'clubmatch:3000']
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]

volumes:
  certificates:
  data:
  postgres:
