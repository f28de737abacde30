FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
# A server whose database is stuck ends itself with a signal, which a container's first process cannot.
RUN apt-get update && apt-get install -y --no-install-recommends tini && rm -rf /var/lib/apt/lists/*
WORKDIR /opt/clubmatch
RUN --mount=from=build,source=/tmp,target=/release \
    npm install --no-audit --no-fund --no-save /release/clubmatch-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
ENV PATH=/opt/clubmatch/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", \
    "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["tini", "--"]
CMD ["clubmatch", "serve"]
